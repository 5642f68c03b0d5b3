/** Pads each cell to its column's width. */
export function formatTable(rows: string[][]): string {
  const getColumnWidth = (columnIndex: number) =>
    Math.max(...rows.map(row => row[columnIndex]?.length ?? 0));
  return rows
    .map(row =>
      row
        .map((cell, columnIndex) => cell.padEnd(getColumnWidth(columnIndex)))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
