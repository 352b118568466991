const FILE_TYPES = {
  jpeg: { mimeType: 'image/jpeg', render: (page) => page.screenshot({ type: 'jpeg' }) },
  png: { mimeType: 'image/png', render: (page) => page.screenshot({ type: 'png' }) },
  pdf: { mimeType: 'application/pdf', render: (page) => page.pdf() },
};

/** Renders a real 'jpeg', 'png' or 'pdf' file, since the server checks a file's content. */
async function createDocumentFile(browser, fileType) {
  const { mimeType, render } = FILE_TYPES[fileType];
  const page = await browser.newPage();
  await page.setContent('<h1>Specimen certificate</h1>');
  const buffer = await render(page);
  await page.close();
  return { name: `certificate.${fileType}`, mimeType, buffer };
}

/** Presses `control`, and picks `file` in the file chooser that it opens. */
async function chooseFile(page, control, file) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles(file);
}

module.exports = { chooseFile, createDocumentFile };
