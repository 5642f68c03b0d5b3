/** One line of `site check`. */
export type CheckResult = {id: string; isPassed: boolean; detail: string};

/** Passes with the text that `describeEquipment` resolves with, and fails with the message of its error. */
export function runCheck(
  id: string,
  describeEquipment: () => Promise<string>,
): Promise<CheckResult> {
  return describeEquipment().then(
    detail => ({id, isPassed: true, detail}),
    (error: Error) => ({id, isPassed: false, detail: error.message}),
  );
}
