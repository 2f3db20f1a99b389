//! Requests as the organizer's browser sends them.

use crate::support::trip::Trip;
use crate::support::{PUBLIC_URL, TestApp, TestRequest, TestResponse};

impl TestApp {
    /// A form posted from one of the server's own pages, in English.
    pub fn post_form(&self, path: &str, fields: &[(&str, &str)]) -> TestRequest {
        self.post(path)
            .header("origin", PUBLIC_URL)
            .header("accept-language", "en")
            .form(fields)
    }
}

impl Trip {
    pub fn build_page_path(&self, suffix: &str) -> String {
        format!("/account/events/{}{suffix}", self.id)
    }

    pub async fn open_page(&self, path: &str) -> TestResponse {
        let request = self.app.get(path).header("accept-language", "en");
        request
            .header("cookie", &self.organizer.build_cookie_header())
            .send()
            .await
    }

    pub async fn open_event_page(&self, suffix: &str) -> TestResponse {
        self.open_page(&self.build_page_path(suffix)).await
    }

    pub async fn submit_form(&self, path: &str, fields: &[(&str, &str)]) -> TestResponse {
        let request = self.app.post_form(path, fields);
        request
            .header("cookie", &self.organizer.build_cookie_header())
            .send()
            .await
    }
}

impl TestResponse {
    #[track_caller]
    pub fn assert_redirect(&self, expected_location: &str) {
        assert_eq!(
            self.assert_status(303).header("location"),
            expected_location
        );
    }

    /// Returns the text of each link that opens an event card or a table row.
    #[track_caller]
    pub fn list_row_links(&self) -> Vec<String> {
        let html = self.assert_status(200).text();
        let get_link_text = |rest: &str| rest.split(['>', '<']).nth(1).unwrap().to_owned();
        html.split("class=\"covering-link\"")
            .skip(1)
            .map(get_link_text)
            .collect()
    }

    /// Returns the `Set-Cookie` value of the cookie `name`.
    #[track_caller]
    pub fn get_cookie(&self, name: &str) -> &str {
        let mut cookies = self
            .headers
            .get_all("set-cookie")
            .iter()
            .map(|value| value.to_str().unwrap());
        cookies
            .find(|cookie| cookie.starts_with(&format!("{name}=")))
            .unwrap()
    }
}
