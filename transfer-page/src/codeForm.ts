import { getElement } from './getElement';
import type { ConnectionState } from './pollConnection';
import { fetchServerStatus } from './serverApi';

const ERROR_MESSAGES: Partial<Record<ConnectionState, string>> = {
  codeWrong: "That code doesn't match. Check it and try again.",
  codeExpired: 'The code on your phone has changed.',
  unreachable: "Can't reach your phone. Check that Wi-Fi Transfer is running.",
};

function showError(message: string): void {
  const input = getElement('#code-input', HTMLInputElement);
  getElement('#code-error', HTMLElement).textContent = message;
  input.setAttribute('aria-invalid', String(message !== ''));
  input.focus();
  input.select();
}

export function renderCodeForm(state: ConnectionState): void {
  showError(ERROR_MESSAGES[state] ?? '');
}

export function attachCodeForm(
  onResult: (accessCode: string, state: ConnectionState) => void,
): void {
  const submitButton = getElement('#code-submit', HTMLButtonElement);

  async function submitCode(): Promise<void> {
    const accessCode = getElement('#code-input', HTMLInputElement).value.replace(/[\s/-]/g, '');
    if (!/^\d{6}$/.test(accessCode)) {
      showError('The code has six digits.');
      return;
    }
    submitButton.disabled = true;
    const status = await fetchServerStatus(accessCode);
    submitButton.disabled = false;
    if (status === 'unreachable') {
      renderCodeForm(status);
    } else {
      onResult(accessCode, status);
    }
  }

  getElement('#code-form', HTMLFormElement).addEventListener('submit', event => {
    event.preventDefault();
    void submitCode();
  });
}
