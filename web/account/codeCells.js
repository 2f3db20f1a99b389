const CODE_LENGTH = 6;

/** Keeps one digit in each cell when a code is pasted with spaces or text. */
export function restrictCodeToDigits() {
  const input = document.querySelector('.code-cells input');
  input?.addEventListener('input', () => {
    input.value = input.value.replace(/\D/g, '').slice(0, CODE_LENGTH);
  });
}
