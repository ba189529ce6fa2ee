export { createWordQuery } from './createWordQuery';
export { readLocalValue, writeLocalValue } from './localValues';
export { MATCH_KINDS, selectMatchKeys } from './matchKeys';
export {
  getTableName,
  selectKeptRecord,
  selectRecord,
  selectRecords,
  selectRecordsByIds,
} from './selectRecords';
