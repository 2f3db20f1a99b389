use serde_json::Value;
use sqlx::{AssertSqlSafe, Row};

use crate::support::{TestApp, get_string};

/// Tables that grow with every account's data.
const LARGE_TABLES: [&str; 5] = [
    "events",
    "terms_versions",
    "responses",
    "media",
    "media_contents",
];
/// A partial index that holds only the rows awaiting erasure.
const ERASURE_SCAN: &str = "SCAN media USING INDEX deleted_media";

/// Returns each statement of every compile-time checked query.
fn read_checked_queries() -> Vec<String> {
    let entries = std::fs::read_dir(concat!(env!("CARGO_MANIFEST_DIR"), "/.sqlx")).unwrap();
    entries
        .flat_map(|entry| {
            let text = std::fs::read_to_string(entry.unwrap().path()).unwrap();
            let description: Value = serde_json::from_str(&text).unwrap();
            let statements = get_string(&description, "query").split(';');
            statements.map(str::to_owned).collect::<Vec<_>>()
        })
        .collect()
}

/// A plan step names a table by the alias that `query` gives it, if any.
fn is_large_scan(step: &str, query: &str) -> bool {
    let Some(name) = step
        .strip_prefix("SCAN ")
        .and_then(|rest| rest.split(' ').next())
    else {
        return false;
    };
    let is_scanned = |table: &&str| *table == name || query.contains(&format!("{table} AS {name}"));
    LARGE_TABLES.iter().any(is_scanned) && step != ERASURE_SCAN
}

#[tokio::test]
async fn no_query_scans_the_rows_of_other_events() {
    let app = TestApp::start().await;
    let mut connection = app.state.database.acquire_reader().await.unwrap();
    let queries = read_checked_queries();
    assert!(!queries.is_empty());

    for query in queries {
        let explain = sqlx::raw_sql(AssertSqlSafe(format!("EXPLAIN QUERY PLAN {query}")));
        for row in explain.fetch_all(&mut *connection).await.unwrap() {
            let step: &str = row.get("detail");
            assert!(!is_large_scan(step, &query), "{step} in {query}");
        }
    }
}
