.response-filters {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-bottom: 8px;

  & .input {
    min-height: 44px;
    padding-top: 8px;
    padding-bottom: 8px;
  }

  .responses:has(.no-responses) & {
    display: none;
  }
}

/* Scrolls sideways on a phone. The padding leaves room for the focus ring. */
.filter-row {
  display: flex;
  flex: 1 1 auto;
  gap: 8px;
  margin: -2px;
  padding: 2px;
  overflow-x: auto;

  & .select {
    flex: 1 0 auto;
    max-width: 15rem;
  }

  & .input {
    padding-right: 40px;
    border-radius: var(--radius-pill);
  }
}

.search-field {
  position: relative;
  flex: 4 1 19rem;

  & .icon {
    position: absolute;
    top: calc(50% - 10px);
    left: 12px;
    color: var(--text-secondary);
    pointer-events: none;
  }

  & .input {
    padding-left: 40px;
    border-radius: var(--radius-pill);
    text-overflow: ellipsis;
  }
}

.response-table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;

  & th,
  & td {
    padding: 10px 12px;
    border-bottom: 1px solid var(--border);
    text-align: left;
  }

  & thead th {
    color: var(--text-secondary);
    font-size: var(--font-caption);
    white-space: nowrap;
  }

  & tbody th {
    font-weight: 600;

    & p {
      font-weight: 400;
    }
  }

  & tbody tr {
    position: relative;
    /* Safari ignores `position` on a row; a transform also contains the link. */
    transform: translate(0);

    &:hover,
    &:active {
      background: var(--background);
    }
  }

  & .is-void {
    color: var(--text-secondary);

    & .covering-link {
      text-decoration: line-through;
    }
  }

  & .answer-column,
  & .time-column {
    width: 1%;
    white-space: nowrap;
  }

  & .time-column {
    text-align: right;
  }
}

.row-flags {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  margin-top: 2px;
}

.pagination {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-top: 16px;
}

@media (min-width: 56.01rem) {
  .compact-only {
    display: none;
  }

  .response-table td {
    min-width: 5rem;
  }
}

@media (max-width: 56rem) {
  .wide-only {
    display: none;
  }

  .response-table {
    & tr > :first-child {
      padding-right: 8px;
      padding-left: 0;
    }

    & .answer-column {
      padding-right: 0;
      padding-left: 0;
      text-align: right;
    }
  }
}

@media (max-width: 30rem) {
  .filter-row {
    margin: -2px calc(-1 * var(--card-padding));
    padding: 2px var(--card-padding);
  }

  .response-table .avatar {
    display: none;
  }
}

@media (max-width: 23rem) {
  .response-table {
    & thead {
      display: none;
    }

    & tbody tr {
      display: grid;
    }

    & tbody th {
      padding-bottom: 4px;
      border-bottom: 0;
    }

    & .answer-column {
      display: flex;
      align-items: center;
      justify-content: space-between;
      width: auto;
      padding-top: 0;
    }
  }
}
