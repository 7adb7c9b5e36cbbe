import { isReplayedWithAll } from '@faxwren/domain/integrations/rules.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, FilterPills, Notice, PagedList, toast } from '../../../components';
import { usePagedList } from '../../../hooks/usePagedList';
import { useToastedMutation } from '../../../hooks/useToastedMutation';
import {
  usePushesQuery,
  usePushRulesQuery,
  useReplayFailedPushesMutation,
} from '../../../services/Integrations/pushesApi';
import { SubFrame } from '../SubFrame';
import { useIsRoomy } from '../useIsRoomy';
import { PushHeadings, PushRow } from './PushRow';

const STATUSES = ['failed', 'held', 'retrying', 'unsure', 'skipped', 'done'];

function ReplayAll() {
  const { t } = useTranslation('integrations');
  const { data: failed = [] } = usePushesQuery({ status: 'failed', limit: 100 });
  const [replayAll, { isLoading }] = useToastedMutation(useReplayFailedPushesMutation());
  const { data: rules = [] } = usePushRulesQuery();
  if (!failed.some((push) => isReplayedWithAll(push, rules))) return null;

  async function onPress() {
    const { data } = await replayAll();
    if (data) toast.info(t('pushes.replayed', data));
  }
  return (
    <Notice
      tone="warning"
      message={t('pushes.someFailed')}
      action={{ label: t('pushes.replayAll'), busy: isLoading, onPress }}
    />
  );
}

export function PushLog({ route, navigation }) {
  const { t } = useTranslation('integrations');
  const isRoomy = useIsRoomy();
  const status = STATUSES.find((each) => each === route.params?.status);
  const list = usePagedList(usePushesQuery, { status });
  const options = [undefined, ...STATUSES].map((value) => ({
    value,
    label: t(`pushes.filters.${value ?? 'all'}`),
  }));

  return (
    <SubFrame width="wide" scroll={false} title={t('pushes.title')} subtitle={t('pushes.subtitle')}>
      <PagedList
        list={list}
        renderRow={(push) => <PushRow push={push} />}
        header={
          <>
            <FilterPills
              label={t('pushes.filter')}
              options={options}
              value={status}
              onChange={(value) => navigation.setParams({ status: value })}
            />
            <ReplayAll />
            {isRoomy && list.items?.length > 0 && (
              <View className="-my-2 px-4">
                <PushHeadings />
              </View>
            )}
          </>
        }
        empty={
          <EmptyState
            icon="time-outline"
            title={t(status ? 'pushes.noneLikeThis' : 'pushes.emptyTitle')}
            message={t(status ? 'pushes.noneLikeThisMessage' : 'pushes.emptyMessage')}
          />
        }
      />
    </SubFrame>
  );
}
