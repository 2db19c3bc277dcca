function chooseFile(inputProperties) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      ...inputProperties,
    });
    function finishSelection() {
      input.remove();
      resolve(input.files[0]);
    }
    input.addEventListener('change', finishSelection);
    input.addEventListener('cancel', finishSelection);
    document.body.append(input);
    input.click();
  });
}

export function createBrowserPickers(files) {
  async function pickFile(inputProperties) {
    const file = await chooseFile(inputProperties);
    return file ? { uri: files.registerFile(file), name: file.name } : null;
  }

  return {
    takePhoto: () => pickFile({ accept: 'image/*', capture: 'environment' }),
    pickImage: () => pickFile({ accept: 'image/*' }),
    pickPdf: () => pickFile({ accept: 'application/pdf' }),
    getPendingImage: async () => null,
  };
}
