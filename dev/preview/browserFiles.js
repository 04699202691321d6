function createObjectUrl(content, type) {
  return URL.createObjectURL(new Blob([content], { type }));
}

/** Stands in for the share sheet and the document picker. */
export const browserFiles = {
  async shareTextFile({ fileName, content, mimeType }) {
    const link = document.createElement('a');
    link.href = createObjectUrl(content, mimeType);
    link.download = fileName;
    link.click();
  },

  /** Opens the printable page; the browser's Print command makes the PDF. */
  async sharePdf({ html }) {
    window.open(createObjectUrl(html, 'text/html;charset=utf-8'));
  },

  pickFile() {
    return new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve({
          name: file.name,
          size: file.size,
          readText: () => file.text(),
          deleteCopy: async () => {},
        });
      });
      input.click();
    });
  },

  // A browser keeps no copies of its own.
  async deleteCachedFiles() {},
};
