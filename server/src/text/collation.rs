use std::sync::LazyLock;

use icu_collator::options::CollatorOptions;
use icu_collator::preferences::CollationNumericOrdering;
use icu_collator::{Collator, CollatorBorrowed, CollatorPreferences};
use icu_locale_core::locale;

static COLLATOR: LazyLock<CollatorBorrowed<'static>> = LazyLock::new(|| {
    let mut preferences = CollatorPreferences::from(locale!("pt-BR"));
    preferences.numeric_ordering = Some(CollationNumericOrdering::True);
    Collator::try_new(preferences, CollatorOptions::default())
        .expect("pt-BR collation data is compiled in")
});

/// Returns bytes that sort in Portuguese order, with numbers by value: `9º A` precedes `10º A`.
pub fn build_sort_key(name: &str) -> Vec<u8> {
    let mut sort_key = Vec::new();
    let Ok(()) = COLLATOR.write_sort_key_to(name, &mut sort_key);
    sort_key
}
