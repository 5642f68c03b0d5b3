export type AuditScalar = string | number | boolean | null;

type AuditValue = AuditScalar | string[];
type AuditSnapshot = Record<string, AuditValue>;
type Labels = Partial<Record<string, string>>;

export type AuditLabels = {
  /** Also gives the order of the fields, which jsonb does not keep. */
  fields: Labels;
  /** The labels of the fields whose values are codes. */
  valuesByField: Partial<Record<string, Labels>>;
  yes: string;
  no: string;
  noValue: string;
};

type DateFormatter = {
  formatDate: (date: string) => string;
  formatTimeAndDate: (instant: string) => string;
};

const DATE_FIELDS = ['validFrom', 'expiresOn', 'firstDate', 'lastDate'];
const INSTANT_FIELDS = ['loanEndsAt', 'eventTime', 'startsAt', 'endsAt'];

export type AuditChange = {field: string} & (
  | {type: 'value'; value: AuditScalar}
  | {type: 'items'; items: string[]}
  | {type: 'update'; before: AuditScalar; after: AuditScalar}
  | {type: 'listUpdate'; addedItems: string[]; removedItems: string[]}
);

/** A field of both snapshots is listed only when it changed, and a field of one only when it has a value. */
export function listAuditChanges(
  {before, after}: {before: AuditSnapshot | null; after: AuditSnapshot | null},
  labels: AuditLabels,
): AuditChange[] {
  const fieldOrder = Object.keys(labels.fields);
  return Object.keys({...before, ...after})
    .flatMap(field => {
      // A command records the state that it found, and no resulting state.
      const isPreviousState = field === 'state' && after && !(field in after);
      const translateItems = (value: AuditValue | undefined) =>
        Array.isArray(value)
          ? value.map(item => labels.valuesByField[field]?.[item] ?? item)
          : value;
      return (
        compareValues(
          isPreviousState ? 'previousState' : field,
          translateItems(before?.[field]),
          translateItems(after?.[field]),
        ) ?? []
      );
    })
    .sort(
      (left, right) =>
        fieldOrder.indexOf(left.field) - fieldOrder.indexOf(right.field),
    );
}

function compareValues(
  field: string,
  before: AuditValue | undefined,
  after: AuditValue | undefined,
): AuditChange | undefined {
  if (Array.isArray(before) && Array.isArray(after)) {
    const addedItems = subtractItems(after, before);
    const removedItems = subtractItems(before, after);
    return addedItems.length + removedItems.length > 0
      ? {field, type: 'listUpdate', addedItems, removedItems}
      : undefined;
  }
  // eventType never changes; it names the alarm that was acknowledged.
  if (isScalar(before) && isScalar(after) && field !== 'eventType') {
    return before === after
      ? undefined
      : {field, type: 'update', before, after};
  }
  const value = after ?? before ?? '';
  if (Array.isArray(value)) {
    return value.length > 0 ? {field, type: 'items', items: value} : undefined;
  }
  return value === '' ? undefined : {field, type: 'value', value};
}

function isScalar(value: AuditValue | undefined): value is AuditScalar {
  return value !== undefined && !Array.isArray(value);
}

function subtractItems(items: string[], excludedItems: string[]): string[] {
  const excludedSet = new Set(excludedItems);
  return items.filter(item => !excludedSet.has(item));
}

export function formatAuditValue(
  field: string,
  value: AuditScalar,
  labels: AuditLabels,
  formatter: DateFormatter,
): string {
  if (value === null) {
    return labels.noValue;
  }
  if (typeof value === 'boolean') {
    return value ? labels.yes : labels.no;
  }
  const text = String(value);
  if (DATE_FIELDS.includes(field)) {
    return formatter.formatDate(text);
  }
  if (INSTANT_FIELDS.includes(field)) {
    return formatter.formatTimeAndDate(text);
  }
  return labels.valuesByField[field]?.[text] ?? text;
}
