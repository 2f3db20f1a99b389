.field-label {
  display: block;
  margin-bottom: 6px;
  color: var(--text-secondary);
  font-size: var(--font-secondary);
  font-weight: 600;
}

.field-error {
  margin-top: 6px;
  color: var(--danger);
  font-size: var(--font-secondary);
  font-weight: 500;

  &:empty {
    display: none;
  }
}

.input {
  display: block;
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-input);
  background: var(--surface);
  appearance: none;

  &::placeholder {
    color: var(--text-secondary);
    opacity: 1;
  }

  &:focus {
    border-color: var(--primary);
    outline: 2px solid transparent;
    box-shadow: 0 0 0 1px var(--primary);
  }

  &[aria-invalid='true'] {
    border-color: var(--danger);
    box-shadow: 0 0 0 1px var(--danger);
  }
}

textarea.input {
  resize: vertical;
}

.input-code {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.15em;
  text-align: center;
  text-transform: uppercase;
}

.select {
  position: relative;

  & .input {
    padding-right: 44px;
    text-overflow: ellipsis;
  }

  & .icon {
    position: absolute;
    top: calc(50% - 10px);
    right: 14px;
    pointer-events: none;
  }
}

/* A radio button or checkbox: the invisible input covers its styled sibling. */
.option {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr);

  & input {
    position: absolute;
    z-index: 1;
    width: 100%;
    height: 100%;
    margin: 0;
    opacity: 0;
    cursor: pointer;
  }

  & input:focus-visible + * {
    outline: 3px solid var(--primary);
    outline-offset: 2px;
  }

  & input:active + * {
    opacity: 0.7;
  }
}

.chips {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(5rem, 1fr));
  gap: 8px;
}

.chip {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 6px 12px;
  border: 1px solid transparent;
  border-radius: 22px;
  background: var(--surface-muted);
  font-weight: 600;
  text-align: center;
  text-decoration: none;

  :checked + &,
  &[aria-current] {
    background: var(--primary);
    color: var(--on-primary);
  }
}

.radio-list {
  display: grid;
  gap: 8px;
}

.radio {
  display: flex;
  align-items: center;
  min-height: 50px;
  padding: 10px 14px;
  border: 1px solid var(--input-border);
  border-radius: var(--radius-input);

  &::before {
    flex: none;
    width: 22px;
    height: 22px;
    margin-right: 12px;
    border: 2px solid var(--input-border);
    border-radius: 50%;
    content: '';
  }

  :checked + & {
    border-color: var(--primary);
    box-shadow: 0 0 0 1px var(--primary);
    font-weight: 600;

    &::before {
      border: 7px solid var(--primary);
    }
  }
}

.checkbox {
  display: flex;
  align-items: center;
  min-height: 44px;
}

.checkbox-box {
  display: grid;
  flex: none;
  place-items: center;
  width: 28px;
  height: 28px;
  margin-right: 12px;
  border: 2px solid var(--input-border);
  border-radius: 8px;
  color: var(--on-primary);

  & .icon {
    visibility: hidden;
    stroke-width: 2.6;
  }

  :checked + * > & {
    border-color: var(--primary);
    background: var(--primary);

    & .icon {
      visibility: visible;
    }
  }
}

[aria-invalid='true'] .option > span,
[aria-invalid='true'] + * > .checkbox-box {
  border-color: var(--danger);
}
