import type { BackupRecords } from './recordsSchema';

/** The figures by which a user recognizes a set of records. */
export interface RecordSummary {
  totalPoints: number;
  checklistCount: number;
  routineCount: number;
  scanCount: number;
  productCheckCount: number;
  recipeCount: number;
}

export function summarizeRecords(records: BackupRecords): RecordSummary {
  return {
    totalPoints: records.pointsEvents.reduce((total, event) => total + event.points, 0),
    checklistCount: records.checklists.length,
    routineCount: records.routines.length,
    scanCount: records.roomScans.length,
    productCheckCount: records.productChecks.length,
    recipeCount: records.recipes.length,
  };
}
