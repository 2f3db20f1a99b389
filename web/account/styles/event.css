.overview {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;

  & > .card {
    flex: 1 1 18rem;
  }

  & > .share {
    flex-basis: 21rem;
  }
}

.summary {
  & ul {
    display: grid;
    gap: 8px;
    margin-top: 12px;
    list-style: none;
  }

  & li {
    display: flex;
    gap: 10px;
    font-size: 0.9375rem;
  }

  & .icon {
    color: var(--text-secondary);
  }
}

.counts {
  display: flex;
  flex-direction: column;
  gap: 12px;

  & dl {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: space-around;
    gap: 8px;
    text-align: center;
  }

  & dl > div {
    display: flex;
    flex-direction: column-reverse;
  }

  & dt {
    color: var(--text-secondary);
    font-size: var(--font-caption);
  }

  & dd {
    font-size: 2rem;
    font-weight: 700;
    line-height: 1.2;
  }
}

.share {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;

  & > div {
    align-self: stretch;
  }

  & .button {
    margin-top: 12px;
    white-space: nowrap;
  }
}

.event-code {
  font-size: 1.625rem;
  font-weight: 700;
  letter-spacing: 0.1em;
  user-select: all;
}

.qr-code {
  flex: 0 0 min(124px, 40%);

  & img {
    display: block;
    height: auto;
    border-radius: 8px;
  }
}

.check-list {
  list-style: none;

  & li {
    margin-top: 6px;
  }

  & a {
    font-weight: 700;
  }
}

.class-title {
  padding-top: 12px;
  border-top: 1px solid var(--border);
  font-size: 1rem;

  & .badge {
    margin-left: 4px;
  }
}

.name-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(18rem, 100%), 1fr));
  align-items: start;
  gap: 12px 24px;
  list-style: none;

  & .avatar {
    align-self: flex-start;
  }
}

.suggestion-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 6px;
}

.reminder .button {
  justify-self: start;
}

.platform .invitation {
  overflow: hidden;
  padding: 0;

  & img {
    display: block;
    width: 100%;
  }
}

@media (max-width: 23rem) {
  .counts {
    & dl {
      display: grid;
      justify-content: stretch;
      gap: 2px;
    }

    & dl > div {
      flex-direction: row;
      align-items: center;
      justify-content: space-between;
    }

    & dt {
      font-size: 0.9375rem;
    }

    & dd {
      font-size: 1.5rem;
    }
  }

  .share .button .icon {
    display: none;
  }
}
