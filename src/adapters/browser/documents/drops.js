/** Reports files dropped on the window as a picker would. Gives a function that stops it. */
export function watchDrops(onFiles) {
  const listening = new AbortController();
  const onFileDrag = (type, handle) => {
    const listener = (event) => {
      if (!event.dataTransfer.types.includes('Files')) return;
      event.preventDefault();
      handle?.([...event.dataTransfer.files]);
    };
    window.addEventListener(type, listener, { signal: listening.signal });
  };

  // A page that lets this one through can't be dropped on.
  onFileDrag('dragover');
  onFileDrag('drop', (files) =>
    onFiles(
      files.map((file) => ({ uri: URL.createObjectURL(file), name: file.name, size: file.size })),
    ),
  );
  return () => listening.abort();
}
