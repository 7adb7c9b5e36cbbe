import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Icon, IconButton, Spinner, Text, TextButton, toast } from '../../../components';
import {
  checkWaitingSources,
  removeSource,
  selectCheck,
  selectContentPages,
} from '../../../features/Draft';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatBytes, joinDetails } from '../../../utils/format';
import { PagePicture } from '../PagePicture';

function Row({ picture, name, detail, tone = 'muted', action, trailing }) {
  return (
    <View role="group" aria-label={name} className="flex-row items-center gap-3 py-3">
      <View className="min-h-14 w-11 items-center justify-center overflow-hidden rounded-md border border-outline/40 bg-canvas">
        {picture}
      </View>
      <View className="flex-1">
        <Text variant="strong" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone={tone}>
          {detail}
        </Text>
        {action && <TextButton className="-my-2 self-start" {...action} />}
      </View>
      {trailing}
    </View>
  );
}

export function ArrivingRow({ name }) {
  const { t } = useTranslation('send');
  return <Row picture={<Spinner />} name={name} detail={t('sources.reading')} />;
}

/** A file whose pages only the server can count. */
function WaitingRow({ source, ...row }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const { progress = 0, problem } = useSelector((state) => selectCheck(state, source.id)) ?? {};

  if (!isOnline) {
    const picture = <Icon name="cloud-offline-outline" tone="muted" />;
    return <Row picture={picture} detail={t('sources.waiting')} {...row} />;
  }
  if (problem) {
    return (
      <Row
        picture={<Icon name="alert-circle-outline" tone="danger" />}
        detail={problem.message}
        tone="danger"
        action={{ label: t('tryAgain'), onPress: () => dispatch(checkWaitingSources()) }}
        {...row}
      />
    );
  }
  const detail = t('sources.checking', { percent: Math.round(progress * 100) });
  return <Row picture={<Spinner />} detail={detail} {...row} />;
}

export function SourceRow({ source }) {
  const { t } = useTranslation('send');
  const dispatch = useDispatch();
  const { id, name, pageCount, byteCount } = source;
  const pages = useSelector(selectContentPages).filter((page) => page.sourceId === id);

  const remove = () => {
    const undo = dispatch(removeSource(id));
    toast.info(t('sources.removed'), {
      action: { label: t('draft.undo'), onPress: () => dispatch(undo) },
    });
  };
  const removeButton = (
    <IconButton
      icon="trash-outline"
      label={t('sources.remove', { name })}
      size={21}
      tone="muted"
      className="-mr-2"
      onPress={remove}
    />
  );

  if (pageCount === null) return <WaitingRow source={source} name={name} trailing={removeButton} />;
  const length = t(pages.length < pageCount ? 'sources.somePages' : 'pages', {
    kept: pages.length,
    count: pageCount,
  });
  return (
    <Row
      picture={<PagePicture page={pages[0]} className="bg-paper" />}
      name={name}
      detail={joinDetails(length, formatBytes(byteCount))}
      trailing={removeButton}
    />
  );
}
