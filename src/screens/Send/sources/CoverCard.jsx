import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Card, Switch, TextButton, ValueRow } from '../../../components';
import { coverToggled, selectDraft } from '../../../features/Draft';
import { useAccountQuery } from '../../../services/Account/accountApi';
import { CoverForm } from '../CoverForm';

const SUMMARY_FIELDS = ['toName', 'fromName', 'subject'];

export function CoverCard() {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const { data: account } = useAccountQuery();
  const { hasCover, cover } = useSelector(selectDraft);
  const [isEditing, setEditing] = useState(false);

  const toggle = (isOn) => {
    dispatch(coverToggled({ isOn, fromName: account?.senderName }));
    setEditing(isOn);
  };

  return (
    <Card inset className="py-3">
      <Switch label={t('cover.title')} hint={t('cover.hint')} value={hasCover} onChange={toggle} />
      {hasCover && (
        <>
          {SUMMARY_FIELDS.filter((name) => cover[name].trim()).map((name) => (
            <ValueRow key={name} label={t(`cover.${name}`)} value={cover[name]} />
          ))}
          <TextButton
            label={t('cover.edit')}
            className="-mb-2 self-start"
            onPress={() => setEditing(true)}
          />
          <CoverForm visible={isEditing} onClose={() => setEditing(false)} />
        </>
      )}
    </Card>
  );
}
