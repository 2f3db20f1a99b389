use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{build_event_input, merge_json};
use crate::{assert_fields, start_with_organizer};

fn build_labels(count: usize) -> Vec<String> {
    (0..count).map(|index| format!("Label {index}")).collect()
}

fn build_question(label: &str, question_type: &str, options: Value) -> Value {
    json!({"id": Uuid::new_v4(), "label": label, "type": question_type, "options": options})
}

#[tokio::test]
async fn a_draft_needs_only_a_kind() {
    let (app, organizer) = start_with_organizer().await;

    let request = app.post("/events").bearer(&organizer.token);
    let reply = request.json(&json!({"kind": "waiver"})).send().await;

    let expected = json!({
        "ownerId": organizer.id, "status": "draft", "code": null, "publicUrl": null,
        "kind": "waiver", "title": "", "description": "", "location": "", "date": null,
        "startTime": null, "endTime": null, "timeZone": "America/Sao_Paulo", "deadline": null,
        "transportOptions": [], "classes": [], "questions": [], "expectedCount": null,
        "inviteImageKey": null, "revision": 1, "acceptingResponses": false, "responseCount": 0,
    });
    assert_fields(&reply.assert_status(201).json(), expected);
}

#[tokio::test]
async fn every_field_is_stored_as_sent() {
    let (app, organizer) = start_with_organizer().await;
    let input = build_event_input(json!({
        "title": "Passeio 5º/6º: 100%",
        "description": "Conceição D'Ávila\n\nŁucja 🚌 <b>&",
        "timeZone": "America/Rio_Branco",
        "expectedCount": 30,
        "deadline": "2027-05-10T21:00:00Z",
        "questions": [{
            "id": Uuid::new_v4(), "label": "Camiseta", "type": "choice",
            "options": ["P", "M"], "required": true,
        }],
    }));

    let draft = app.create_draft(&organizer, input.clone()).await;

    assert_fields(&app.reload_event(&organizer, &draft).await, input);
}

#[tokio::test]
async fn labels_are_trimmed() {
    let (app, organizer) = start_with_organizer().await;
    let typed = json!({"title": "  Museu \n do  Ipiranga ", "classes": [" 4A "]});

    let draft = app.create_draft(&organizer, typed).await;

    assert_fields(
        &draft,
        json!({"title": "Museu do Ipiranga", "classes": ["4A"]}),
    );
}

#[tokio::test]
async fn only_a_choice_question_keeps_options() {
    let (app, organizer) = start_with_organizer().await;
    let question = build_question("Sabe nadar?", "yesno", json!(["P", "M"]));

    let draft = app
        .create_draft(&organizer, json!({"questions": [question]}))
        .await;

    assert_eq!(draft["questions"][0]["options"], json!([]));
}

#[tokio::test]
async fn values_at_the_limits_are_accepted_and_lengths_count_characters() {
    let (app, organizer) = start_with_organizer().await;
    let questions: Vec<Value> = (0..20)
        .map(|_| build_question(&"ç".repeat(120), "choice", json!(build_labels(20))))
        .collect();
    let input = json!({
        "title": "ã".repeat(120), "description": "🚌".repeat(5000), "location": "é".repeat(200),
        "transportOptions": build_labels(10), "classes": build_labels(50), "expectedCount": 10_000,
    });

    let draft = app
        .create_draft(
            &organizer,
            merge_json(&input, json!({"questions": questions})),
        )
        .await;

    assert_fields(&draft, input);
}

#[tokio::test]
async fn an_invalid_field_is_named_and_stores_nothing() {
    let (app, organizer) = start_with_organizer().await;
    let cases = [
        ("kind", json!("party"), "invalid"),
        ("kind", json!(null), "invalid"),
        ("title", json!("Oi"), "too_short"),
        ("title", json!("a".repeat(121)), "too_long"),
        ("title", json!(7), "invalid"),
        ("description", json!("a".repeat(5001)), "too_long"),
        ("location", json!("a".repeat(201)), "too_long"),
        ("date", json!("2027-02-30"), "invalid"),
        ("date", json!("14/05/2027"), "invalid"),
        ("date", json!("0027-05-14"), "out_of_range"),
        ("startTime", json!("24:00"), "invalid"),
        ("endTime", json!("15:00:30"), "invalid"),
        ("timeZone", json!("Brasil/Centro"), "invalid"),
        ("deadline", json!("2027-05-10T18:00"), "invalid"),
        (
            "deadline",
            json!("9999-12-31T23:59:59-12:00"),
            "out_of_range",
        ),
        ("expectedCount", json!(0), "out_of_range"),
        ("expectedCount", json!(-1), "out_of_range"),
        ("expectedCount", json!(10_001), "out_of_range"),
        ("expectedCount", json!(1.5), "invalid"),
        ("transportOptions", json!(build_labels(11)), "too_many"),
        ("classes", json!(build_labels(51)), "too_many"),
        ("inviteImageKey", json!("unknown"), "invalid_media"),
    ];

    for (field, value, expected_code) in cases {
        let input = build_event_input(json!({field: value}));
        let reply = app
            .post("/events")
            .bearer(&organizer.token)
            .json(&input)
            .send()
            .await;
        reply.assert_field_error(field, expected_code);
    }
    assert_eq!(app.count_rows("events").await, 0);
}

#[tokio::test]
async fn an_invalid_list_item_is_named_by_its_index() {
    let (app, organizer) = start_with_organizer().await;
    let question = build_question("Alergias", "text", json!([]));
    let build_choice = |options| json!([build_question("Camiseta", "choice", options)]);
    let cases = [
        ("transportOptions.1", json!(["Van", " "]), "required"),
        ("transportOptions.0", json!(["a".repeat(41)]), "too_long"),
        ("transportOptions.1", json!(["Van", "van"]), "duplicate"),
        ("classes.2", json!(["4A", "5B", "5º b"]), "duplicate"),
        ("questions", json!(vec![&question; 21]), "too_many"),
        ("questions.1.id", json!([question, question]), "duplicate"),
        (
            "questions.0.label",
            json!([build_question("", "text", json!([]))]),
            "required",
        ),
        (
            "questions.0.type",
            json!([build_question("Foto", "file", json!([]))]),
            "invalid",
        ),
        (
            "questions.0.options",
            build_choice(json!(["P"])),
            "too_few_options",
        ),
        (
            "questions.0.options",
            build_choice(json!(build_labels(21))),
            "too_many",
        ),
        (
            "questions.0.options.1",
            build_choice(json!(["P", "P"])),
            "duplicate",
        ),
    ];

    for (path, value, expected_code) in cases {
        let field = path.split('.').next().unwrap();
        let input = build_event_input(json!({field: value}));
        let reply = app
            .post("/events")
            .bearer(&organizer.token)
            .json(&input)
            .send()
            .await;
        reply.assert_field_error(path, expected_code);
    }
}

#[tokio::test]
async fn a_retried_creation_makes_no_second_event() {
    let (app, organizer) = start_with_organizer().await;
    let input = json!({"id": Uuid::new_v4()});
    let draft = app.create_draft(&organizer, input.clone()).await;

    let retried_draft = app.create_draft(&organizer, input).await;

    assert_eq!(retried_draft, draft);
    assert_eq!(app.count_rows("events").await, 1);
}

#[tokio::test]
async fn a_retried_creation_keeps_input_changed_in_between() {
    let (app, organizer) = start_with_organizer().await;
    let draft = app.create_draft(&organizer, json!({})).await;

    app.create_draft(&organizer, json!({"id": draft["id"], "title": "Museu"}))
        .await;

    assert_eq!(app.reload_event(&organizer, &draft).await["title"], "Museu");
}

#[tokio::test]
async fn a_late_retry_of_a_creation_does_not_undo_an_edit() {
    let (app, organizer) = start_with_organizer().await;
    let input = build_event_input(json!({"id": Uuid::new_v4()}));
    let draft = app.create_draft(&organizer, input.clone()).await;
    app.put_event(&organizer, &draft, json!({"title": "Museu"}))
        .await
        .assert_status(200);

    let reply = app
        .post("/events")
        .bearer(&organizer.token)
        .json(&input)
        .send()
        .await;

    reply.assert_error(412, "event_modified");
}
