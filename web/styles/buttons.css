.button {
  display: flex;
  align-items: center;
  justify-content: center;
  width: 100%;
  min-height: 52px;
  padding: 8px;
  border: 1px solid transparent;
  border-radius: var(--radius-button);
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  transition: opacity 0.1s;
  touch-action: manipulation;

  & > .icon,
  & > .spinner {
    margin-right: 8px;
  }

  &:active {
    opacity: 0.75;
  }

  &:disabled {
    opacity: 0.45;
    cursor: default;
  }
}

@media (hover: hover) {
  .button:hover:not(:disabled) {
    opacity: 0.9;
  }
}

.button-secondary {
  background: var(--primary-soft);
  color: var(--text);
}

.button-danger {
  background: var(--danger-soft);
  color: var(--danger);
}

.link-button {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  color: var(--text-secondary);
  font-size: var(--font-secondary);
  text-decoration: underline;
  text-underline-offset: 2px;

  &:active {
    opacity: 0.6;
  }
}

.spinner {
  flex: none;
  width: 20px;
  height: 20px;
  border: 2px solid currentColor;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(360deg);
  }
}
