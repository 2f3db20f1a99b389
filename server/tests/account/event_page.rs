use serde_json::json;

use crate::support::get_string;
use crate::support::trip::{CAR, Trip};

/// Returns a trip with one response of each kind.
async fn publish_with_responses() -> Trip {
    let trip = Trip::publish().await;
    trip.authorize("João Lima").await;
    trip.sign_form(
        "Ana Souza",
        json!({"className": "4A", "transport": CAR, "guardianName": "Paulo Souza"}),
    )
    .await;
    trip.decline("Érica Luz").await;
    trip.void(&trip.authorize("Heitor Rocha").await).await;
    trip
}

#[tokio::test]
async fn the_table_lists_every_response_newest_first() {
    let trip = publish_with_responses().await;
    assert_eq!(
        trip.open_event_page("").await.list_row_links(),
        ["Heitor Rocha", "Érica Luz", "Ana Souza", "João Lima"]
    );
}

#[tokio::test]
async fn search_and_filters_select_rows() {
    let trip = publish_with_responses().await;
    for (query, expected) in [
        ("search=JOAO", "João Lima"),
        ("search=paulo", "Ana Souza"),
        ("search=5b&answer=authorized", "João Lima"),
        ("answer=declined", "Érica Luz"),
        ("answer=void", "Heitor Rocha"),
        ("transport=Own+transport", "Ana Souza"),
        ("class=4a", "Ana Souza"),
    ] {
        assert_eq!(
            trip.open_event_page(&format!("?{query}"))
                .await
                .list_row_links(),
            [expected],
            "{query}"
        );
    }
}

#[tokio::test]
async fn transport_options_that_differ_only_in_punctuation_filter_apart() {
    let trip = Trip::publish().await;
    trip.edit(json!({"transportOptions": ["Van", "Van*"]}))
        .await;
    trip.sign_form("João Lima", json!({"transport": "Van"}))
        .await;
    trip.sign_form("Ana Souza", json!({"transport": "Van*"}))
        .await;
    let response = trip.open_event_page("?transport=Van*").await;
    assert_eq!(response.list_row_links(), ["Ana Souza"]);
}

#[tokio::test]
async fn a_search_without_matches_is_not_the_empty_state() {
    let trip = Trip::publish().await;
    trip.open_event_page("")
        .await
        .assert_contains(&["No responses yet — share the link"]);
    trip.authorize("João Lima").await;
    trip.open_event_page("?search=jo%25o")
        .await
        .assert_contains(&["No matching responses"]);
}

#[tokio::test]
async fn a_removed_transport_option_can_still_be_filtered_by() {
    let trip = publish_with_responses().await;
    trip.edit(json!({"transportOptions": []})).await;
    trip.open_event_page("")
        .await
        .assert_contains(&["<option value=\"Own transport\">"]);
}

#[tokio::test]
async fn the_table_is_paged_and_keeps_its_search() {
    let trip = Trip::publish().await;
    for index in 0..51 {
        trip.record_paper_answer(&format!("Aluno {index}"), json!({}))
            .await
            .assert_status(201);
    }
    let first_page = trip.open_event_page("?search=aluno").await;
    assert_eq!(first_page.list_row_links().len(), 50);
    first_page.assert_contains(&["rel=\"next\" href=\"?search=aluno&"]);
    assert_eq!(
        trip.open_event_page("?page=2").await.list_row_links(),
        ["Aluno 0"]
    );
    assert_eq!(
        trip.open_event_page("?page=9").await.list_row_links(),
        ["Aluno 0"]
    );
}

#[tokio::test]
async fn markup_in_a_name_stays_text() {
    let trip = Trip::publish().await;
    trip.authorize("<b>Ana & Bia").await;
    assert_eq!(
        trip.open_event_page("").await.list_row_links(),
        ["&#60;b&#62;Ana &#38; Bia"]
    );
}

#[tokio::test]
async fn a_child_who_answered_twice_is_waited_for_once() {
    let trip = Trip::publish().await;
    trip.edit(json!({"expectedCount": 30})).await;
    trip.authorize("João Lima").await;
    trip.authorize("João Lima").await;
    trip.open_event_page("")
        .await
        .assert_contains(&["2 of 30 answered", "<dt>Waiting</dt><dd>29</dd>"]);
}

#[tokio::test]
async fn a_conflict_is_announced_and_can_be_filtered_by() {
    let trip = publish_with_responses().await;
    trip.decline("João Lima").await;
    let response = trip.open_event_page("?answer=conflict").await;
    response.assert_contains(&["Check before leaving"]);
    assert_eq!(response.list_row_links(), ["João Lima", "João Lima"]);
}

#[tokio::test]
async fn closing_and_reopening_change_the_events_status() {
    let trip = Trip::publish().await;
    for (action, expected_status) in [("/close", "closed"), ("/reopen", "open")] {
        trip.submit_form(&trip.build_page_path(action), &[])
            .await
            .assert_redirect(&trip.build_page_path(""));
        assert_eq!(trip.get_json("").await["status"], expected_status);
    }
}

#[tokio::test]
async fn a_passed_deadline_is_explained_in_the_events_zone() {
    let trip = Trip::publish().await;
    trip.edit(json!({"deadline": "2027-05-02T02:00:00Z"})).await;
    trip.open_event_page("")
        .await
        .assert_contains(&["The deadline was 1 May, 23:00."]);
}

#[tokio::test]
async fn a_draft_has_a_page_but_no_qr_code() {
    let mut trip = Trip::publish().await;
    trip.switch_to_duplicate().await;
    trip.open_event_page("")
        .await
        .assert_contains(&["Families cannot see this event yet"]);
    trip.open_event_page("/qr-code.svg")
        .await
        .assert_status(404);
}

#[tokio::test]
async fn the_download_is_the_same_file_as_the_apis() {
    let trip = publish_with_responses().await;
    let expected = trip
        .get("/responses.csv")
        .header("accept-language", "en")
        .send()
        .await;
    assert_eq!(
        trip.open_event_page("/responses.csv").await.body,
        expected.assert_status(200).body
    );
}

#[tokio::test]
async fn the_waiting_tab_names_only_those_without_an_answer() {
    let trip = Trip::publish().await;
    trip.paste_roster("João Lima;5B\nZeca Dias;4A").await;
    trip.authorize("João Lima").await;
    let response = trip.open_event_page("?tab=waiting").await;
    response.assert_contains(&["Zeca Dias"]);
    assert!(!response.text().contains("João Lima"));
}

#[tokio::test]
async fn a_suggestion_can_be_dismissed_from_the_waiting_tab() {
    let trip = Trip::publish().await;
    let entries = trip.paste_roster("Ana Clara de Souza").await;
    let response_id = trip.authorize("Ana Souza").await;
    let participant = trip.get_participant(&response_id).await;
    let fields = [
        ("participant_id", get_string(&participant, "id")),
        ("entry_id", get_string(&entries[0], "id")),
    ];
    trip.submit_form(&trip.build_page_path("/dismissed-suggestions"), &fields)
        .await
        .assert_redirect(&trip.build_page_path("?tab=waiting#tabs"));

    let response = trip.open_event_page("?tab=waiting").await;
    response.assert_contains(&["Ana Clara de Souza"]);
    assert!(!response.text().contains("May have answered"));
}

/// Returns a trip that moved after João's authorization and Érica's decline. Zeca has not answered.
async fn publish_moved_trip() -> Trip {
    let trip = Trip::publish().await;
    trip.paste_roster("João Lima\nÉrica Luz\nZeca Dias").await;
    trip.authorize("João Lima").await;
    trip.decline("Érica Luz").await;
    trip.edit(json!({"location": "Aquário"})).await;
    trip
}

#[tokio::test]
async fn the_waiting_tab_lists_as_many_names_as_it_counts() {
    let trip = publish_moved_trip().await;
    let response = trip.open_event_page("?tab=waiting").await;
    response.assert_contains(&[r#"Waiting <span class="tab-count">1<"#, "Zeca Dias"]);
    assert_eq!(response.text().matches(r#"<li class="person">"#).count(), 1);
}

#[tokio::test]
async fn the_sign_again_tab_lists_as_many_names_as_it_counts() {
    let trip = publish_moved_trip().await;
    let response = trip.open_event_page("?tab=outdated").await;
    response.assert_contains(&[r#"Sign again <span class="tab-count">1<"#, "João Lima"]);
    assert_eq!(response.text().matches(r#"<li class="person">"#).count(), 1);
}

#[tokio::test]
async fn the_sign_again_tab_says_when_it_is_empty() {
    let trip = Trip::publish().await;
    trip.open_event_page("?tab=outdated")
        .await
        .assert_contains(&["No one needs to sign again"]);
}
