/** The body of `POST /faxes`. */
export function faxForm(to, ...files) {
  const form = new FormData();
  form.set('to', to);
  files.forEach((bytes, index) => form.append('file', new Blob([bytes]), `file-${index}.pdf`));
  return form;
}
