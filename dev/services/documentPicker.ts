import type {DocumentPicker} from '../../src/services/documentPicker';

export const documentPicker: DocumentPicker = {
  async pickSpreadsheet(maxByteCount) {
    const file = await chooseFile();
    return file
      ? {
          name: file.name,
          content: file.size > maxByteCount ? null : await file.arrayBuffer(),
        }
      : null;
  },
};

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,.tsv,.txt,.xlsx';
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}
