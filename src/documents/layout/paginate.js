import {getTotalHeight, splitRow} from './rows';

// A row that is split leaves at least this much before the page break.
const MIN_FRAGMENT_HEIGHT = 48;

/**
 * Distributes `rows` over pages. The iOS converter neither numbers pages nor
 * repeats headings, so each page is made to fit before conversion.
 * @param {object[]} rows Results of `createRow`.
 * @param {{pageHeight: number, continuationRows: object[]}} options
 *   `continuationRows` start every page but the first.
 * @returns {object[][]} The rows of each page.
 */
export function paginateRows(rows, {pageHeight, continuationRows}) {
  const pages = [[]];
  let remainingHeight = pageHeight;

  function appendRow(row) {
    pages[pages.length - 1].push(row);
    remainingHeight -= row.height;
  }

  function listLeadingRows({repeatedRows = []}) {
    return [...continuationRows, ...repeatedRows];
  }

  function startPage(firstRow) {
    pages.push([]);
    remainingHeight = pageHeight;
    listLeadingRows(firstRow).forEach(appendRow);
  }

  /** The height that must remain on the page for `rows[index]` to start there. */
  function getRequiredHeight(index) {
    const row = rows[index];
    if (row.keepWithNext && index + 1 < rows.length) {
      return row.height + getRequiredHeight(index + 1);
    }
    const exceedsPage =
      row.height > pageHeight - getTotalHeight(listLeadingRows(row));
    const isSplittable =
      exceedsPage || (row.isSplittable && row.height > 2 * MIN_FRAGMENT_HEIGHT);
    return isSplittable ? MIN_FRAGMENT_HEIGHT : row.height;
  }

  rows.forEach((row, index) => {
    const isKeptWithPrevious = index === 0 || rows[index - 1].keepWithNext;
    if (!isKeptWithPrevious && getRequiredHeight(index) > remainingHeight) {
      startPage(row);
    }
    let remainder = row;
    while (remainder.height > remainingHeight) {
      const [head, tail] = splitRow(remainder, remainingHeight);
      appendRow(head);
      startPage(row);
      remainder = tail;
    }
    appendRow(remainder);
  });
  return pages;
}
