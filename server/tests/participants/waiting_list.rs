use serde_json::{Value, json};

use crate::support::trip::{BUS, CAR, Trip};

#[rustfmt::skip]
const NAMES: [&str; 30] = [
    "Alice Lima", "Álvaro Reis", "Ana Clara de Souza", "Ana Lima", "Arthur Prado",
    "Beatriz Melo", "Bento Farias", "Bruno Teixeira", "Caio Barros", "Cecília Araújo",
    "Conceição D'Ávila", "Davi Gonçalves", "Elisa Campos", "Érica Luz", "Felipe Moura",
    "Gabriela Pires", "Heitor Rocha", "Helena Castro", "Igor Matos", "Isadora Viana",
    "João Lima", "Júlia Freitas", "Laura Nogueira", "Lucas Cardoso", "Maitê Nunes",
    "Miguel Santos", "Otávio Ramos", "Pedro Lima", "Sofia Ribeiro", "Zeca Dias",
];

#[tokio::test]
async fn a_pasted_roster_of_30_and_25_responses_give_the_exact_waiting_list_and_bus_list() {
    let trip = Trip::publish().await;
    let lines: Vec<String> = NAMES
        .iter()
        .enumerate()
        .map(|(index, name)| format!("{}\t{name}\t5B\r\n", index + 1))
        .collect();
    let entries = trip
        .paste_roster(&format!(
            "Lista de chamada\r\n\r\nNº\tNome\tTurma\r\n{}",
            lines.concat()
        ))
        .await;

    for name in &NAMES[..11] {
        trip.authorize(name).await;
    }
    trip.decline("Cecília Araújo").await;
    let misspelt_id = trip.authorize("Davi Gonsalves").await;
    trip.record_paper_answer("Elisa", json!({"rosterEntryId": entries[12]["id"]}))
        .await
        .assert_status(201);
    trip.decline("Érica Luz").await;
    for name in &NAMES[14..21] {
        trip.sign_form(name, json!({"transport": CAR})).await;
    }
    for name in &NAMES[21..24] {
        trip.authorize(name).await;
    }
    assert_eq!(trip.get_json("").await["responseCount"], 25);
    assert_eq!(trip.list_waiting_names().await[0], "Davi Gonçalves");

    let suggestion = &trip.get_participant(&misspelt_id).await["rosterSuggestions"][0];
    trip.link_to_entry(&misspelt_id, &suggestion["id"]).await;

    assert_eq!(
        trip.list_waiting_names().await,
        [
            "Maitê Nunes",
            "Miguel Santos",
            "Otávio Ramos",
            "Pedro Lima",
            "Sofia Ribeiro",
            "Zeca Dias"
        ],
    );
    let participants = trip.list_participants().await;
    let list_names = |field: &str, value: &str| -> Vec<Value> {
        let rows = participants.as_array().unwrap().iter();
        rows.filter(|row| row[field] == value)
            .map(|row| row["participantName"].clone())
            .collect()
    };
    #[rustfmt::skip]
    let expected_bus_list = [
        "Alice Lima", "Álvaro Reis", "Ana Clara de Souza", "Ana Lima", "Arthur Prado",
        "Beatriz Melo", "Bento Farias", "Bruno Teixeira", "Caio Barros", "Conceição D'Ávila",
        "Davi Gonçalves", "Elisa Campos", "Júlia Freitas", "Laura Nogueira", "Lucas Cardoso",
    ];
    assert_eq!(list_names("transport", BUS), expected_bus_list);
    assert_eq!(list_names("transport", CAR), NAMES[14..21]);
    assert_eq!(list_names("consentStatus", "conflict"), ["Cecília Araújo"]);
    assert_eq!(list_names("consentStatus", "declined"), ["Érica Luz"]);
}
