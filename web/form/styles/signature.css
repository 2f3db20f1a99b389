.signature-sheet {
  position: relative;
  display: block;
  overflow: hidden;
  width: 100%;
  border: 1px dashed var(--signature-line);
  border-radius: var(--radius-button);
  background: var(--signature-background);
  color: var(--signature-text);

  &[aria-invalid='true'] {
    border: 2px solid var(--danger);
  }
}

.signature-caption {
  display: block;
  overflow: hidden;
  margin: 0 28px;
  padding: 6px 0 14px;
  border-top: 1px solid var(--signature-line);
  font-size: var(--font-caption);
  text-align: center;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.signature-preview,
.signature-prompt {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 112px;
  padding: 12px 24px 4px;
}

.signature-preview canvas {
  max-width: 100%;
  height: 96px;
  object-fit: contain;
}

.signature-prompt {
  color: var(--on-accent);
  font-weight: 700;

  & .icon {
    margin-right: 8px;
  }
}

button.signature-sheet:active {
  opacity: 0.8;
}

.pad-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  min-height: 0;
  padding-top: 12px;
  padding-bottom: 12px;
  text-align: center;
  touch-action: none;

  & .signature-sheet {
    flex: 0 1 300px;
    min-height: 0;
    margin-bottom: 12px;
  }

  & canvas {
    position: absolute;
    top: 0;
    left: 0;
    width: 100%;
    height: 100%;
    cursor: crosshair;
  }

  & .signature-caption {
    position: absolute;
    right: 0;
    bottom: 12%;
    left: 0;
  }
}

.pad-screen .columns {
  grid-template-columns: repeat(auto-fit, minmax(128px, 1fr));
}

.pad-instruction {
  margin-bottom: 12px;
  font-weight: 600;
}

@media (hover: hover), (orientation: landscape) {
  .rotate-hint {
    display: none;
  }
}

/* A phone on its side: the buttons move beside the pad. */
@media (max-height: 480px) and (orientation: landscape) {
  .pad-screen {
    flex-direction: row;

    & .header {
      position: absolute;
      clip: rect(0 0 0 0);
    }

    & .header-button,
    & .pad-instruction {
      display: none;
    }

    & .pad-body {
      max-width: none;
    }

    & .signature-sheet {
      flex-grow: 1;
      margin-bottom: 0;
    }

    & .screen-footer {
      display: flex;
      align-items: center;
      width: 10.5rem;
      border-top: 0;
    }
  }
}
