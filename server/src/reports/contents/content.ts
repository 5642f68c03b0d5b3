import type {LocalTime} from '../../common/localTime.js';
import type {ReportColumn} from '../rendering/reportDocument.js';
import type {ReportText} from '../text/index.js';

/** $1 is the start of the period, $2 its exclusive end, and $3 the time zone. */
export type RowQuery = {
  selectList: string;
  /** Ends in a WHERE clause, to which the conditions of the scope are added. */
  source: string;
  /** Applies only to a report without a scope. */
  unscopedCondition?: string;
  /** Limits the rows to the site ids in `parameter`. Null for rows that all sites share. */
  createSiteCondition: ((parameter: string) => string) | null;
  order: string;
};

/** `localTime` is the time of the request, which decides whether a card has expired. */
type CellContext = {text: ReportText; localTime: LocalTime; timeZone: string};

export type ColumnDefinition<Row> = {
  name: keyof ReportText['columns'];
  valueType?: ReportColumn['valueType'];
  /** For a column that only a spreadsheet has room for. */
  isOmittedFromPdf?: boolean;
  getValue: (row: Row, context: CellContext) => string | null;
};

/** The query of a report type, and the columns that its rows fill. */
export type ReportContent<Row> = RowQuery & {columns: ColumnDefinition<Row>[]};
