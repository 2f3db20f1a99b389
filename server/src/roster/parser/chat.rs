//! Removes the time and sender that WhatsApp puts before each copied message.

/// Returns the message of "[03/05/2027 09:41] Helena: …" or "03/05/2027 09:41 - Helena: …", and
/// any other line whole.
pub fn strip_message_prefix(line: &str) -> &str {
    let timestamp_and_rest = match line.trim_start_matches('\u{200e}').strip_prefix('[') {
        Some(bracketed) => bracketed.split_once("] "),
        None => line.split_once(" - "),
    };
    timestamp_and_rest
        .filter(|(timestamp, _)| is_timestamp(timestamp))
        .and_then(|(_, rest)| rest.split_once(": "))
        .map_or(line, |(_, message)| message)
}

fn is_timestamp(text: &str) -> bool {
    text.contains('/')
        && text.contains(':')
        && text
            .trim_end_matches(['A', 'P', 'M'])
            .trim_end()
            .chars()
            .all(|character| character.is_ascii_digit() || "/:, ".contains(character))
}
