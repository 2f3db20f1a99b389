//! Finds names that nearly match, without comparing every pair.
//!
//! Two names nearly match when their given names are equal and each remaining word of one occurs
//! in the other: exactly, as an initial, or with one typing error.

use std::collections::HashMap;

const PARTICLES: [&str; 8] = ["da", "das", "de", "di", "do", "dos", "du", "e"];
/// One edit turns a shorter word into an unrelated one too easily ("Sá", "Sé").
const MIN_TYPO_WORD_LENGTH: usize = 4;

struct Name<'a> {
    given_name: &'a str,
    surnames: Vec<String>,
}

impl<'a> Name<'a> {
    fn parse(normalized_name: &'a str) -> Self {
        let mut words = normalized_name.split(' ');
        Self {
            given_name: words.next().unwrap_or_default(),
            surnames: words
                .filter(|word| !PARTICLES.contains(word))
                .map(fold_spelling)
                .collect(),
        }
    }

    fn is_short_form_of(&self, other: &Name) -> bool {
        if self.surnames.len() > other.surnames.len() {
            return false;
        }
        let mut unmatched: Vec<&str> = other.surnames.iter().map(String::as_str).collect();
        // Initials go last, so that they do not take the word that a full surname needs.
        let initials = self.surnames.iter().filter(|word| is_initial(word));
        self.iter_full_surnames().chain(initials).all(|word| {
            let exact_index = unmatched.iter().position(|candidate| candidate == word);
            let index = exact_index.or_else(|| {
                unmatched
                    .iter()
                    .position(|candidate| is_similar_word(word, candidate))
            });
            index.map(|index| unmatched.swap_remove(index)).is_some()
        })
    }

    fn iter_full_surnames(&self) -> impl Iterator<Item = &String> {
        self.surnames.iter().filter(|word| !is_initial(word))
    }
}

/// Unifies spellings that sound alike in Portuguese: Souza and Sousa, Mattos and Matos.
fn fold_spelling(word: &str) -> String {
    let mut letters: Vec<char> = word
        .chars()
        .map(|letter| match letter {
            'z' => 's',
            'y' => 'i',
            'w' => 'v',
            other => other,
        })
        .collect();
    letters.dedup_by(|left, right| left == right && left.is_alphabetic());
    letters.into_iter().collect()
}

fn is_initial(word: &str) -> bool {
    word.chars().count() == 1 && word.starts_with(char::is_alphabetic)
}

fn allows_typo(word: &str) -> bool {
    word.chars().count() >= MIN_TYPO_WORD_LENGTH && word.chars().all(char::is_alphabetic)
}

fn is_similar_word(word: &str, candidate: &str) -> bool {
    if is_initial(word) {
        return candidate.starts_with(word);
    }
    // One edit changes at most one end of a word. This spares most distance computations.
    let shares_an_end = word.chars().next() == candidate.chars().next()
        || word.chars().next_back() == candidate.chars().next_back();
    shares_an_end
        && (allows_typo(word) || allows_typo(candidate))
        && strsim::osa_distance(word, candidate) <= 1
}

/// Returns `word` and each deletion of one letter. Words one edit apart share one of these keys.
fn build_word_keys(word: &str) -> Vec<String> {
    let mut keys = vec![word.to_owned()];
    if allows_typo(word) {
        let delete_letter = |(offset, letter): (usize, char)| {
            [&word[..offset], &word[offset + letter.len_utf8()..]].concat()
        };
        keys.extend(word.char_indices().map(delete_letter));
    }
    keys
}

type Postings = HashMap<String, Vec<usize>>;

fn count_postings(postings: &Postings, keys: &[String]) -> usize {
    keys.iter()
        .filter_map(|key| postings.get(key))
        .map(Vec::len)
        .sum()
}

/// The keys of one surname mostly have equal lists, of which one is enough.
fn iter_postings(postings: &Postings, keys: &[String]) -> impl Iterator<Item = usize> {
    let mut lists: Vec<&Vec<usize>> = keys.iter().filter_map(|key| postings.get(key)).collect();
    lists.dedup();
    lists.into_iter().flatten().copied()
}

/// The indexed names that share one given name.
#[derive(Default)]
struct GivenNameGroup {
    members: Vec<usize>,
    members_without_surname: Vec<usize>,
    by_any_surname: Postings,
    by_rarest_surname: Postings,
}

pub struct SimilarNameIndex<'a> {
    names: Vec<Name<'a>>,
    groups: HashMap<&'a str, GivenNameGroup>,
}

impl<'a> SimilarNameIndex<'a> {
    pub fn new(normalized_names: impl IntoIterator<Item = &'a str>) -> Self {
        let names: Vec<Name> = normalized_names.into_iter().map(Name::parse).collect();
        let surname_keys: Vec<Vec<Vec<String>>> = names.iter().map(build_surname_keys).collect();
        let mut groups: HashMap<&str, GivenNameGroup> = HashMap::new();
        for (index, name) in names.iter().enumerate() {
            let group = groups.entry(name.given_name).or_default();
            group.members.push(index);
            for key in surname_keys[index].iter().flatten() {
                group
                    .by_any_surname
                    .entry(key.clone())
                    .or_default()
                    .push(index);
            }
        }
        for (index, keys) in surname_keys.into_iter().enumerate() {
            let group = groups.entry(names[index].given_name).or_default();
            match keys
                .into_iter()
                .min_by_key(|keys| count_postings(&group.by_any_surname, keys))
            {
                Some(rarest_keys) => {
                    for key in rarest_keys {
                        group.by_rarest_surname.entry(key).or_default().push(index);
                    }
                }
                None => group.members_without_surname.push(index),
            }
        }
        Self { names, groups }
    }

    /// Returns the ascending indexes, among those that satisfy `is_eligible`, of the names that
    /// equal or nearly match `normalized_name`.
    pub fn find_similar(
        &self,
        normalized_name: &str,
        is_eligible: impl Fn(usize) -> bool,
    ) -> Vec<usize> {
        let name = Name::parse(normalized_name);
        let Some(group) = self.groups.get(name.given_name) else {
            return Vec::new();
        };
        let surname_keys = build_surname_keys(&name);

        // A longer form of `name` contains every surname of `name`, so also the rarest.
        let mut candidates: Vec<usize> = match surname_keys
            .iter()
            .min_by_key(|keys| count_postings(&group.by_any_surname, keys))
        {
            Some(keys) => iter_postings(&group.by_any_surname, keys).collect(),
            None => group.members.clone(),
        };
        // A shorter form has its own rarest surname among those of `name`, or has no surname.
        for keys in &surname_keys {
            candidates.extend(iter_postings(&group.by_rarest_surname, keys));
        }
        candidates.extend(&group.members_without_surname);

        candidates.sort();
        candidates.dedup();
        candidates.retain(|&index| {
            let other = &self.names[index];
            is_eligible(index) && (name.is_short_form_of(other) || other.is_short_form_of(&name))
        });
        candidates
    }
}

fn build_surname_keys(name: &Name) -> Vec<Vec<String>> {
    name.iter_full_surnames()
        .map(|word| build_word_keys(word))
        .collect()
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::text::normalize_text;

    /// Also asserts that the result is the same in both directions.
    fn is_near_match(left: &str, right: &str) -> bool {
        let (left, right) = (normalize_text(left), normalize_text(right));
        let forward = SimilarNameIndex::new([left.as_str()]).find_similar(&right, |_| true);
        let backward = SimilarNameIndex::new([right.as_str()]).find_similar(&left, |_| true);
        assert_eq!(forward, backward);
        !forward.is_empty()
    }

    #[test]
    fn matches_a_name_with_words_left_out() {
        for name in [
            "Ana Souza",
            "Ana Clara",
            "Ana",
            "Ana Clara Souza",
            "Ana C. Souza",
        ] {
            assert!(is_near_match(name, "Ana Clara de Souza"), "{name}");
        }
    }

    #[test]
    fn matches_a_misspelt_surname() {
        for name in [
            "Davi Gonsalves",
            "Davi Gonsalvez",
            "Davi Gonçlaves",
            "Davi Gonçalve",
        ] {
            assert!(is_near_match(name, "Davi Gonçalves"), "{name}");
        }
    }

    #[test]
    fn never_matches_different_given_names() {
        for (left, right) in [
            ("Ana Lima", "Alice Lima"),
            ("Mário Lima", "Maria Lima"),
            ("Ana Clara Lima", "Ana Júlia Lima"),
        ] {
            assert!(!is_near_match(left, right), "{left}, {right}");
        }
    }

    #[test]
    fn does_not_match_different_surnames() {
        assert!(!is_near_match("Ana Souza", "Ana Santos"));
    }

    proptest! {
        #[test]
        fn the_index_finds_what_comparing_every_pair_finds(
            names in prop::collection::vec("(ana|rui)( [abc]{1,5}){0,3}", 1..30),
        ) {
            let index = SimilarNameIndex::new(names.iter().map(String::as_str));
            let query = Name::parse(&names[0]);
            let expected: Vec<usize> = (0..names.len())
                .filter(|&position| {
                    let name = Name::parse(&names[position]);
                    name.given_name == query.given_name && (name.is_short_form_of(&query) || query.is_short_form_of(&name))
                })
                .collect();
            prop_assert_eq!(index.find_similar(&names[0], |_| true), expected);
        }
    }
}
