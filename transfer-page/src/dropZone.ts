import { listDroppedFiles } from './droppedFiles';
import { getElement } from './getElement';

function attachFileChooser(onFiles: (files: File[]) => void): void {
  const input = getElement('#file-input', HTMLInputElement);
  getElement('#choose-files', HTMLButtonElement).addEventListener('click', () => input.click());
  input.addEventListener('change', () => {
    onFiles(Array.from(input.files ?? []));
    // Otherwise choosing the same file again fires no event.
    input.value = '';
  });
}

/** The whole window is the drop target: a drop beside the card would navigate to the file. */
export function attachDropZone(onFiles: (files: File[]) => void): void {
  // dragenter and dragleave fire for every element that the pointer crosses.
  let dragDepth = 0;
  function setDragDepth(depth: number): void {
    dragDepth = Math.max(depth, 0);
    document.body.classList.toggle('dragging', dragDepth > 0);
  }

  window.addEventListener('dragenter', event => {
    if (event.dataTransfer?.types.includes('Files')) {
      setDragDepth(dragDepth + 1);
    }
  });
  window.addEventListener('dragleave', () => setDragDepth(dragDepth - 1));
  window.addEventListener('dragover', event => event.preventDefault());
  window.addEventListener('drop', event => {
    event.preventDefault();
    setDragDepth(0);
    if (event.dataTransfer) {
      void listDroppedFiles(event.dataTransfer).then(onFiles);
    }
  });
  attachFileChooser(onFiles);
}
