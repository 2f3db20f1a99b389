//! Collects a child's answers, so that none appears under words that its guardian did not see.

use std::collections::{BTreeMap, HashMap, HashSet};

use uuid::Uuid;

use super::EarlierAnswer;
use super::queries::ValidResponse;
use crate::events::{Question, TermsVersion};

/// The questions that differ from the newest version's, by terms version and question id.
pub struct RewordedQuestions<'a>(HashMap<(u32, Uuid), &'a Question>);

#[derive(Default)]
pub struct CollectedAnswers {
    pub current: BTreeMap<Uuid, Vec<String>>,
    pub earlier: Vec<EarlierAnswer>,
}

impl<'a> RewordedQuestions<'a> {
    pub fn new(terms_versions: &'a [TermsVersion]) -> Self {
        let mut questions = HashMap::new();
        if let Some((newest, earlier_versions)) = terms_versions.split_last() {
            for version in earlier_versions {
                for question in &version.terms.questions {
                    let mut current_questions = newest.terms.questions.iter();
                    if !current_questions.any(|current| current.has_same_wording(question)) {
                        questions.insert((version.version, question.id), question);
                    }
                }
            }
        }
        Self(questions)
    }

    /// Includes responses that a selection overrides, so that an allergy is never dropped.
    pub fn collect_answers(&self, responses: &[ValidResponse]) -> CollectedAnswers {
        let mut seen = HashSet::new();
        let mut answers = CollectedAnswers::default();
        for response in responses {
            for (&question_id, answer) in response.answers.iter() {
                let reworded = self.0.get(&(response.terms_version, question_id));
                let label = reworded.map(|question| &question.label);
                if !seen.insert((question_id, label, answer.to_lowercase())) {
                    continue;
                }
                let answer = answer.clone();
                match reworded {
                    Some(&question) => answers.earlier.push(EarlierAnswer {
                        question: question.clone(),
                        answer,
                    }),
                    None => answers.current.entry(question_id).or_default().push(answer),
                }
            }
        }
        answers
    }
}
