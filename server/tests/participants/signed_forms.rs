use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use image::{GenericImageView, ImageFormat};
use serde_json::{Value, json};

use crate::support::trip::{Trip, list_field_values};
use crate::support::{build_signature_png, get_string};

#[tokio::test]
async fn a_form_carries_its_signature_and_local_time() {
    let trip = Trip::publish().await;
    trip.authorize("João Lima").await;
    let form = &trip.get_json("/signed-forms").await["responses"][0];
    assert_eq!(
        form["signaturePng"],
        BASE64_STANDARD.encode(build_signature_png())
    );
    assert_eq!(form["signedAtLocal"], "2027-05-03T09:00:00-03:00");
}

#[tokio::test]
async fn the_jpeg_format_replaces_each_png_with_a_print_copy() {
    let trip = Trip::publish().await;
    trip.authorize("João Lima").await;
    trip.record_paper_answer("Ana Souza", json!({}))
        .await
        .assert_status(201);

    let forms = &trip.get_json("/signed-forms?signatureFormat=jpeg").await["responses"];
    let jpeg = BASE64_STANDARD
        .decode(get_string(&forms[0], "signatureJpeg"))
        .unwrap();
    let image = image::load_from_memory_with_format(&jpeg, ImageFormat::Jpeg).unwrap();
    assert_eq!(image.dimensions(), (48, 24));
    assert_eq!(forms[1]["signatureJpeg"], Value::Null);
    assert_eq!(
        list_field_values(forms, "signaturePng"),
        [Value::Null, Value::Null]
    );
}

#[tokio::test]
async fn a_paper_answer_has_no_signature() {
    let trip = Trip::publish().await;
    trip.record_paper_answer("João Lima", json!({}))
        .await
        .assert_status(201);
    assert_eq!(
        list_field_values(
            &trip.get_json("/signed-forms").await["responses"],
            "signaturePng"
        ),
        [Value::Null]
    );
}

#[tokio::test]
async fn a_page_carries_the_terms_that_its_forms_were_signed_under() {
    let trip = Trip::publish().await;
    trip.authorize("João Lima").await;
    trip.edit(json!({"date": "2027-05-21"})).await;
    assert_eq!(
        list_field_values(
            &trip.get_json("/signed-forms").await["termsVersions"],
            "date"
        ),
        ["2027-05-14"]
    );
}

#[tokio::test]
async fn pages_hold_the_valid_responses_oldest_first() {
    let trip = Trip::publish().await;
    trip.void(&trip.authorize("Heitor Rocha").await).await;
    for name in ["Zeca Dias", "Ana Souza", "João Lima"] {
        trip.authorize(name).await;
    }

    let first_page = trip.get_json("/signed-forms?limit=2").await;
    assert_eq!(
        list_field_values(&first_page["responses"], "participantName"),
        ["Zeca Dias", "Ana Souza"]
    );
    assert_eq!(
        [&first_page["totalCount"], &first_page["nextOffset"]],
        [3, 2]
    );
    let last_page = trip.get_json("/signed-forms?limit=2&offset=2").await;
    assert_eq!(
        list_field_values(&last_page["responses"], "participantName"),
        ["João Lima"]
    );
    assert_eq!(last_page["nextOffset"], Value::Null);
}

#[tokio::test]
async fn response_ids_restrict_the_set_to_those_that_are_valid() {
    let trip = Trip::publish().await;
    trip.authorize("Ana Souza").await;
    let valid_id = trip.authorize("João Lima").await;
    let void_id = trip.authorize("Heitor Rocha").await;
    trip.void(&void_id).await;

    let page = trip
        .get_json(&format!("/signed-forms?responseIds={void_id},{valid_id}"))
        .await;
    assert_eq!(list_field_values(&page["responses"], "id"), [valid_id]);
    assert_eq!(page["totalCount"], 1);
}

#[tokio::test]
async fn parameters_past_their_limits_are_refused() {
    let trip = Trip::publish().await;
    let too_many_ids = format!("responseIds={}", vec![trip.id.as_str(); 101].join(","));
    for (query, field, expected_code) in [
        ("limit=101", "limit", "out_of_range"),
        ("limit=0", "limit", "out_of_range"),
        ("signatureFormat=gif", "signatureFormat", "invalid"),
        ("responseIds=7", "responseIds", "invalid"),
        (&too_many_ids, "responseIds", "too_many"),
    ] {
        trip.get(&format!("/signed-forms?{query}"))
            .send()
            .await
            .assert_field_error(field, expected_code);
    }
}
