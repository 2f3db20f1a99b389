use uuid::Uuid;

use crate::support::TestApp;
use crate::support::trip::Trip;

/// Returns the path of each page of the trip, and of each form that changes it.
async fn list_trip_paths(trip: &Trip) -> ([String; 4], [String; 6]) {
    let response_path = format!("/account/responses/{}", trip.authorize("João Lima").await);
    let pages = [
        trip.build_page_path(""),
        trip.build_page_path("/responses.csv"),
        trip.build_page_path("/qr-code.svg"),
        response_path.clone(),
    ];
    let forms = [
        trip.build_page_path("/close"),
        trip.build_page_path("/reopen"),
        trip.build_page_path("/roster-link"),
        trip.build_page_path("/dismissed-suggestions"),
        format!("{response_path}/void"),
        format!("{response_path}/selection"),
    ];
    (pages, forms)
}

#[tokio::test]
async fn another_organizer_gets_404_for_every_page_and_form() {
    let mut trip = Trip::publish().await;
    let (pages, forms) = list_trip_paths(&trip).await;
    trip.organizer = trip.app.sign_in("other@example.com").await;

    for path in pages {
        assert_eq!(trip.open_page(&path).await.status, 404, "{path}");
    }
    let id = Uuid::new_v4().to_string();
    let fields = [
        ("reason", "Mistake"),
        ("participant_id", &id),
        ("entry_id", &id),
    ];
    for path in forms {
        assert_eq!(trip.submit_form(&path, &fields).await.status, 404, "{path}");
    }
}

#[tokio::test]
async fn a_visitor_is_sent_to_sign_in_from_every_private_page() {
    let trip = Trip::publish().await;
    let (pages, _) = list_trip_paths(&trip).await;
    for path in pages
        .iter()
        .map(String::as_str)
        .chain(["/account", "/account/settings"])
    {
        let response = trip.app.get(path).send().await;
        assert!(
            response.header("location").starts_with("/account/sign-in"),
            "{path}"
        );
    }
}

#[tokio::test]
async fn every_form_refuses_another_origin_and_a_missing_one() {
    let trip = Trip::publish().await;
    let (_, forms) = list_trip_paths(&trip).await;
    let account_forms = [
        "/account/sign-in",
        "/account/sign-in/code",
        "/account/sign-out",
        "/account/settings",
        "/account/delete",
    ];
    for path in forms.iter().map(String::as_str).chain(account_forms) {
        let build_request = || {
            trip.app
                .post(path)
                .header("cookie", &trip.organizer.build_cookie_header())
                .form(&[])
        };
        let foreign_request = build_request().header("origin", "http://other.test");
        assert_eq!(foreign_request.send().await.status, 401, "{path}");
        assert_eq!(build_request().send().await.status, 401, "{path}");
    }
}

#[tokio::test]
async fn private_pages_are_neither_cached_nor_indexed() {
    let trip = Trip::publish().await;
    for path in list_trip_paths(&trip).await.0 {
        let response = trip.open_page(&path).await;
        assert_eq!(
            response.assert_status(200).header("cache-control"),
            "no-store"
        );
        assert_eq!(response.header("x-robots-tag"), "noindex");
    }
}

#[tokio::test]
async fn the_home_page_may_be_indexed() {
    let app = TestApp::start().await;
    assert_eq!(
        app.get("/")
            .send()
            .await
            .assert_status(200)
            .header("x-robots-tag"),
        "all"
    );
}
