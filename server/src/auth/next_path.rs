//! The page that a browser opens after signing in.

const ACCOUNT_PATH: &str = "/account";
pub const SIGN_IN_PATH: &str = "/account/sign-in";

/// Returns `next_path` when it is one of the account's pages, and else the list of events, so that
/// no link can send a new session to another site.
pub fn resolve_next_path(next_path: &str) -> &str {
    let is_plain_path = next_path
        .bytes()
        .all(|byte| byte.is_ascii_alphanumeric() || b"/-".contains(&byte));
    if next_path.starts_with("/account/") && is_plain_path {
        next_path
    } else {
        ACCOUNT_PATH
    }
}

/// Returns `url` with `next_path` as its `next` parameter, unless that resolves to the default.
pub fn append_next_path(url: &str, next_path: &str) -> String {
    match resolve_next_path(next_path) {
        ACCOUNT_PATH => url.to_owned(),
        next_path if url.contains('?') => format!("{url}&next={next_path}"),
        next_path => format!("{url}?next={next_path}"),
    }
}
