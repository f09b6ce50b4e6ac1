import type { WeightUnit } from '@efb/shared/records/user';
import { useRecords, userOf } from '../stores/records';

export function useWeightUnit(): WeightUnit {
  return useRecords(({ tables }) => userOf(tables).weightUnit);
}
