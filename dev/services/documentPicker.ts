import type {DocumentPicker} from '../../src/services/documentPicker';

export const documentPicker: DocumentPicker = {
  pickSpreadsheet: maxByteCount =>
    pickFile('.csv,.tsv,.txt,.xlsx', maxByteCount),
  pickImage: maxByteCount => pickFile('image/png,image/jpeg', maxByteCount),
};

async function pickFile(acceptedTypes: string, maxByteCount: number) {
  const file = await chooseFile(acceptedTypes);
  return file
    ? {
        name: file.name,
        content: file.size > maxByteCount ? null : await file.arrayBuffer(),
      }
    : null;
}

function chooseFile(acceptedTypes: string): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = acceptedTypes;
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}
