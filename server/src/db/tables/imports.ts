import type { ImportKind } from '@dispatch/domain';

export interface ImportTables {
  /** An import that is under way, or was cut short. Its last batch deletes the row. */
  unfinished_imports: {
    company_id: string;
    kind: ImportKind;
    file_name: string;
    total_rows: number;
    stored_rows: number;
    updated_at: string;
  };
}
