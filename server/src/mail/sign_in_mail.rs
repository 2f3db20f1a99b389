use std::borrow::Cow;

use askama::Template;
use chrono::TimeDelta;
use rust_i18n::t;
use uuid::Uuid;

use super::Mail;
use crate::config::Config;
use crate::language::Language;

#[derive(Template)]
#[template(path = "mail/sign_in.html")]
struct SignInMail<'a> {
    locale: &'a str,
    code: &'a str,
    heading: Cow<'a, str>,
    instruction: Cow<'a, str>,
    validity: Cow<'a, str>,
    not_requested: Cow<'a, str>,
    tagline: Cow<'a, str>,
}

impl SignInMail<'_> {
    fn render_plain_text(&self) -> String {
        let Self {
            instruction,
            code,
            validity,
            not_requested,
            tagline,
            ..
        } = self;
        format!("{instruction}\n\n{code}\n\n{validity}\n\n{not_requested}\n\nPode Ir\n{tagline}\n")
    }
}

pub fn build_sign_in_mail(
    config: &Config,
    to: lettre::Address,
    code: &str,
    code_lifetime: TimeDelta,
    language: Language,
) -> anyhow::Result<Mail> {
    let locale = language.tag();
    let content = SignInMail {
        locale,
        code,
        heading: t!("mail.sign_in.heading", locale = locale),
        instruction: t!("mail.sign_in.instruction", locale = locale),
        validity: t!(
            "mail.sign_in.validity",
            locale = locale,
            minutes = code_lifetime.num_minutes()
        ),
        not_requested: t!("mail.sign_in.not_requested", locale = locale),
        tagline: t!("mail.tagline", locale = locale),
    };
    Ok(Mail {
        from: config.mail_from.clone(),
        to,
        message_id: format!("<{}@{}>", Uuid::new_v4(), config.mail_from.email.domain()),
        subject: t!("mail.sign_in.subject", locale = locale, code = code).into_owned(),
        text: content.render_plain_text(),
        html: content.render()?,
    })
}
