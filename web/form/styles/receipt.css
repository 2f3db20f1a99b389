.receipt-header {
  position: relative;
  padding-bottom: 64px;
  text-align: center;

  & .header-button {
    position: absolute;
    top: 16px;
  }

  & .header-title {
    margin-bottom: 6px;
    font-size: 1.625rem;
  }
}

.receipt-icon {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  margin: 32px auto 16px;
  border-radius: 50%;
  background: var(--header-control);

  & .icon {
    width: 38px;
    height: 38px;
  }
}

.receipt-icon-authorized {
  background: var(--accent);
  color: var(--on-accent);

  & .icon {
    stroke-width: 2.4;
  }
}

.receipt-body {
  position: relative;
  margin-top: -56px;
}
