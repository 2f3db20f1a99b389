//! Gives each name its own row where a line lists several children rather than one child's columns.

use super::classes::ClassCatalog;
use super::header::parse_header;
use super::name_cell::{NameCell, find_title_class, parse_name_cell};
use super::rows::{Row, is_number};
use super::titles::{is_group_label, is_title};

#[derive(Clone, Copy, PartialEq)]
enum Layout {
    ChildPerLine,
    SingleLine,
    Prose,
    NumberedColumns,
}

/// A second name on a line may be a guardian's, so a line is split only on further evidence: it
/// is the only line, it follows a label, or the whole text is prose or numbered in columns.
pub fn split_lists(rows: Vec<Row>, classes: &ClassCatalog) -> Vec<Row> {
    if rows.iter().any(|row| parse_header(row).is_some()) {
        return rows;
    }
    let layout = detect_layout(&rows, classes);
    let mut column_classes = Vec::new();
    let mut split_rows = Vec::new();
    for row in rows {
        if let Some(cells) = split_labelled_list(&row, classes) {
            split_rows.extend(cells.iter().map(|cell| build_row(&row, &[cell])));
        } else if row.iter_filled_cells().any(|cell| classes.is_class(cell)) {
            column_classes = list_column_classes(&row, classes);
            split_rows.push(row);
        } else if !column_classes.is_empty() {
            split_rows.extend(split_class_columns(&row, &column_classes));
        } else if let Some(cells) = split_plain_list(&row, layout, classes) {
            split_rows.extend(cells.iter().map(|cell| build_row(&row, &[cell])));
        } else {
            split_rows.push(row);
        }
    }
    split_rows
}

fn detect_layout(rows: &[Row], classes: &ClassCatalog) -> Layout {
    if has_numbered_columns(rows) {
        Layout::NumberedColumns
    } else if rows.len() == 1 {
        Layout::SingleLine
    } else if rows.iter().any(|row| is_prose_list(row, classes)) {
        Layout::Prose
    } else {
        Layout::ChildPerLine
    }
}

fn split_plain_list<'a>(
    row: &'a Row,
    layout: Layout,
    classes: &ClassCatalog,
) -> Option<Vec<&'a str>> {
    let is_roll_number = |cell: &&str| layout == Layout::NumberedColumns && is_number(cell);
    let cells = list_items(row.iter_filled_cells().filter(|cell| !is_roll_number(cell)));
    let names = parse_names(&cells, classes).filter(|names| names.len() > 1)?;
    let are_full_names = names.iter().all(NameCell::has_surname);
    let is_list = match layout {
        Layout::NumberedColumns => true,
        Layout::SingleLine => are_full_names || names.len() > 2,
        Layout::Prose => are_full_names,
        Layout::ChildPerLine => false,
    };
    is_list.then_some(cells)
}

fn build_row(source: &Row, cells: &[&str]) -> Row {
    Row {
        line_number: source.line_number,
        text: cells.join(" "),
        cells: cells.iter().map(|&cell| cell.to_owned()).collect(),
    }
}

/// Returns `None` unless every cell is a name.
fn parse_names(cells: &[&str], classes: &ClassCatalog) -> Option<Vec<NameCell>> {
    cells
        .iter()
        .map(|cell| {
            parse_name_cell(cell, classes)
                .filter(|entry| !classes.is_class(cell) && !is_title(&entry.name))
        })
        .collect()
}

/// Also splits a final "Bruno Lima e Carla Dias", but not the surname "Costa e Silva".
fn list_items<'a>(cells: impl Iterator<Item = &'a str>) -> Vec<&'a str> {
    let mut items: Vec<&str> = cells.collect();
    if let [_, .., last] = items[..]
        && let Some((left, right)) = last.split_once(" e ").or(last.split_once(" and "))
        && left.contains(' ') == right.contains(' ')
    {
        items.pop();
        items.extend([left, right]);
    }
    items
}

/// "Ana Souza, Bruno Lima, Carla Dias". A spreadsheet puts no space after its commas.
fn is_prose_list(row: &Row, classes: &ClassCatalog) -> bool {
    let cells = list_items(row.iter_filled_cells());
    row.text.contains(", ")
        && parse_names(&cells, classes)
            .is_some_and(|names| names.len() > 2 && names.iter().all(NameCell::has_surname))
}

/// Turns "5B: Ana Souza, Bruno Lima" into the class, which reads as a heading, and each name.
/// Of "Meninas: Ana, Eva" only the names remain.
fn split_labelled_list<'a>(row: &'a Row, classes: &ClassCatalog) -> Option<Vec<&'a str>> {
    let (label, list) = row.text.split_once(':')?;
    let cells = list.split([',', ';']).map(str::trim);
    let mut items = list_items(cells.filter(|cell| !cell.is_empty()));
    let is_class = classes.is_class(label);
    if !(is_class || is_group_label(label)) || parse_names(&items, classes)?.is_empty() {
        return None;
    }
    if is_class || find_title_class(label, classes).is_some() {
        items.insert(0, label);
    }
    Some(items)
}

/// Whether roll numbers run from 1 through columns that stand side by side.
fn has_numbered_columns(rows: &[Row]) -> bool {
    let mut numbers: Vec<usize> = rows
        .iter()
        .flat_map(Row::iter_filled_cells)
        .filter_map(|cell| {
            cell.split(|character: char| !character.is_ascii_digit())
                .next()?
                .parse()
                .ok()
        })
        .collect();
    numbers.sort_unstable();
    numbers.len() > rows.len() && numbers.iter().copied().eq(1..=numbers.len())
}

/// Returns the cells of a table row that heads each column with one of the event's classes, and
/// nothing for any other row.
fn list_column_classes(row: &Row, classes: &ClassCatalog) -> Vec<String> {
    let is_heading = !row.text.contains(',')
        && row.iter_filled_cells().count() > 1
        && row
            .iter_filled_cells()
            .all(|cell| classes.find_event_class(cell).is_some());
    if is_heading {
        row.cells.clone()
    } else {
        Vec::new()
    }
}

fn split_class_columns(row: &Row, column_classes: &[String]) -> Vec<Row> {
    row.cells
        .iter()
        .enumerate()
        .filter(|(_, cell)| !cell.is_empty() && !is_number(cell))
        .map(|(column, cell)| {
            // A heading that spans a numbering column and a name column is in the first of them.
            let mut headings = column_classes.iter().take(column + 1);
            let class_name = headings.rfind(|name| !name.is_empty());
            build_row(row, &[cell, class_name.map_or("", String::as_str)])
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use crate::roster::parser::tests::assert_entries;

    #[test]
    fn keeps_every_name_of_a_list_with_several_on_a_line() {
        for text in [
            "Ana Souza, Bruno Lima, Carla Dias\nDavi Reis, Eva Luz",
            "Ana Souza, Bruno Lima, Carla Dias, Davi Reis e Eva Luz",
            "1 Ana Souza\t4 Bruno Lima\n2 Carla Dias\t5 Davi Reis\n3 Eva Luz",
            "1\tAna Souza\t4\tBruno Lima\n2\tCarla Dias\t5\tDavi Reis\n3\tEva Luz",
            "\"Ana Souza\nBruno Lima\nCarla Dias\nDavi Reis\nEva Luz\"\n",
        ] {
            let expected = [
                "Ana Souza",
                "Bruno Lima",
                "Carla Dias",
                "Davi Reis",
                "Eva Luz",
            ];
            assert_entries(text, &expected);
        }
    }

    #[test]
    fn gives_a_class_label_to_every_name_after_it() {
        assert_entries(
            "5º B: Ana Souza, Bruno Lima\nTurma 4A: Davi, Eva e Gil",
            &[
                "Ana Souza/5º B",
                "Bruno Lima/5º B",
                "Davi/4A",
                "Eva/4A",
                "Gil/4A",
            ],
        );
    }

    #[test]
    fn reads_a_column_per_class() {
        assert_entries(
            "4º A\t5º B\nAna Souza\tBruno Lima\n\tDavi Reis",
            &["Ana Souza/4A", "Bruno Lima/5º B", "Davi Reis/5º B"],
        );
    }

    #[test]
    fn does_not_take_the_parts_of_one_class_for_columns() {
        assert_entries("5º ano\tTurma B\nAna Souza", &["Ana Souza/5º B"]);
    }

    #[test]
    fn takes_no_guardian_or_other_column_for_a_child() {
        for text in [
            "Ana Souza, Marta Souza\nBruno Lima, Rui Lima",
            "Ana Souza;Marta Souza;Rui Souza\nBruno Lima;Eva Lima;Gil Lima",
            "1;Ana Souza;10;Marta Souza\n2;Bruno Lima;11;Rui Lima",
            "Ana Souza, feminino, manhã\nBruno Lima, masculino, manhã",
        ] {
            assert_entries(text, &["Ana Souza", "Bruno Lima"]);
        }
    }

    #[test]
    fn keeps_a_surname_with_a_conjunction_whole() {
        assert_entries(
            "Ana Souza, Rui Costa e Silva",
            &["Ana Souza", "Rui Costa e Silva"],
        );
    }
}
