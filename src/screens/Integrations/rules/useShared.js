import { maySeeDetails } from '@faxwren/domain/integrations/rules.js';
import { useAccountQuery } from '../../../services/Account/accountApi';

const NOTHING = [];

export function useMaySeeDetails(connection) {
  const { data: account } = useAccountQuery();
  return !account || maySeeDetails(account, connection);
}

/** The opt-ins that really leave Faxwren, which is none while a BAA statement is missing. */
export const useShared = (include, connection) =>
  useMaySeeDetails(connection) ? include : NOTHING;
