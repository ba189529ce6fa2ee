export { createWordQuery } from './createWordQuery';
export { readLocalValue, writeLocalValue } from './localValues';
export { getTableName, selectRecord, selectRecords, selectRecordsByIds } from './selectRecords';
