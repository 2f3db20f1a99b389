/* One input over six cells, so that paste and autofill work. */
.code-cells {
  --cell-width: min(4.22rem, (100vw - 58px) / 6);

  position: relative;
  display: flex;
  width: calc(6 * var(--cell-width));
  height: 3.5rem;
  margin: 0 -3px;
  overflow: hidden;
  overflow: clip;

  & span {
    flex: 1;
    margin: 0 3px;
    border: 1px solid var(--input-border);
    border-radius: var(--radius-input);
  }

  & input {
    position: absolute;
    /* The seventh cell's width keeps the last caret from scrolling the digits. */
    width: calc(7 * var(--cell-width));
    height: 100%;
    padding: 0 0 0 calc((var(--cell-width) - 1ch) / 2);
    border: 0;
    outline: none;
    background: none;
    font-family: ui-monospace, monospace;
    font-size: 1.625rem;
    font-weight: 700;
    letter-spacing: calc(var(--cell-width) - 1ch);
  }

  & input:focus ~ span {
    border: 2px solid var(--primary);
  }

  & input[aria-invalid='true'] ~ span {
    border-color: var(--danger);
  }
}
