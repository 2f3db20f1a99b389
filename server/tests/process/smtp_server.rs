//! An SMTP server on loopback that accepts one message.

use std::io::{BufRead, BufReader, Write};
use std::net::{TcpListener, TcpStream};

use tokio::sync::oneshot;

/// Returns the value of `SMTP_URL`, and the message. The first `deferral_count` connections get
/// a temporary failure.
pub fn start_smtp_server(deferral_count: usize) -> (String, oneshot::Receiver<String>) {
    let listener = TcpListener::bind("127.0.0.1:0").unwrap();
    let url = format!("smtp://{}", listener.local_addr().unwrap());
    let (sender, message) = oneshot::channel();
    std::thread::spawn(move || {
        for stream in listener.incoming().take(deferral_count) {
            stream
                .unwrap()
                .write_all(b"421 try again later\r\n")
                .unwrap();
        }
        sender
            .send(receive_message(&listener.accept().unwrap().0))
            .unwrap();
    });
    (url, message)
}

fn receive_message(mut stream: &TcpStream) -> String {
    let mut lines = BufReader::new(stream).lines().map(Result::unwrap);
    stream.write_all(b"220 ready\r\n").unwrap();
    while lines.next().unwrap() != "DATA" {
        stream.write_all(b"250 ok\r\n").unwrap();
    }
    stream.write_all(b"354 continue\r\n").unwrap();
    let message: Vec<String> = lines.take_while(|line| line != ".").collect();
    stream.write_all(b"250 queued\r\n").unwrap();
    message.join("\n")
}
