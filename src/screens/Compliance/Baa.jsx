import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, InnerFrame, QueryState, ValueRow } from '../../components';
import { useAccountQuery } from '../../services/Account/accountApi';
import { useBaaRequestsQuery } from '../../services/Compliance/complianceApi';
import { formatDate } from '../../utils/format';
import { BAA_FIELDS, BaaForm } from './BaaForm';
import { HipaaOnly } from './HipaaOnly';

const LOOKS = {
  requested: { icon: 'hourglass-outline', tone: 'warning' },
  signed: { icon: 'checkmark', tone: 'success' },
};

function Agreement() {
  const { t } = useTranslation('compliance');
  const query = useBaaRequestsQuery();
  const signedAt = useAccountQuery().data?.baaSignedAt;
  const [isEditing, setEditing] = useState(false);
  const request = query.data?.[0];
  if (query.data && (!request || isEditing))
    return <BaaForm request={request} onDone={() => setEditing(false)} />;

  return (
    <InnerFrame
      title={t('baa.title')}
      footer={
        request?.status === 'requested' && (
          <Button label={t('baa.edit')} variant="secondary" onPress={() => setEditing(true)} />
        )
      }
    >
      <QueryState query={query}>
        {() => (
          <>
            <Card divided>
              <EmptyState
                {...LOOKS[request.status]}
                title={t(`baa.${request.status}.title`)}
                message={t(`baa.${request.status}.message`, {
                  date: formatDate(signedAt ?? request.requestedAt),
                })}
              />
            </Card>
            <Card>
              {BAA_FIELDS.map((name) => (
                <ValueRow key={name} label={t(`baa.fields.${name}`)} value={request[name]} />
              ))}
            </Card>
          </>
        )}
      </QueryState>
    </InnerFrame>
  );
}

export function Baa() {
  const { t } = useTranslation('compliance');
  return (
    <HipaaOnly title={t('baa.title')}>
      <Agreement />
    </HipaaOnly>
  );
}
