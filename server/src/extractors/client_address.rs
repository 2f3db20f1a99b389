use std::net::{IpAddr, Ipv6Addr, SocketAddr};

use anyhow::Context;
use axum::extract::{ConnectInfo, FromRequestParts};
use axum::http::HeaderMap;
use axum::http::request::Parts;

use crate::config::TrustedProxies;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// The client's IP address: the peer's, or the one that a trusted proxy forwarded.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub struct ClientAddress(pub IpAddr);

impl ClientAddress {
    /// The key for per-client limits: an IPv4 address, or the /64 of an IPv6 address, since one
    /// subscriber controls the whole prefix.
    pub fn network(self) -> IpAddr {
        match self.0 {
            IpAddr::V4(_) => self.0,
            IpAddr::V6(address) => Ipv6Addr::from_bits(address.to_bits() >> 64 << 64).into(),
        }
    }
}

impl FromRequestParts<AppState> for ClientAddress {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let ConnectInfo(peer) = parts
            .extensions
            .get::<ConnectInfo<SocketAddr>>()
            .context("the request has no ConnectInfo<SocketAddr> extension")?;
        let peer_address = peer.ip().to_canonical();
        Ok(Self(match &state.config.trusted_proxies {
            Some(proxies) => resolve_forwarded_address(peer_address, &parts.headers, proxies),
            None => peer_address,
        }))
    }
}

/// Walks `X-Forwarded-For` from the right for as long as each hop is a trusted proxy. Entries
/// further left are the client's own claims.
fn resolve_forwarded_address(
    peer_address: IpAddr,
    headers: &HeaderMap,
    proxies: &TrustedProxies,
) -> IpAddr {
    let mut entries = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|byte| *byte == b','))
        .rev();
    let mut address = peer_address;
    while proxies.contains(address)
        && let Some(forwarded_address) = entries.next().and_then(parse_forwarded_entry)
    {
        address = forwarded_address.to_canonical();
    }
    address
}

/// Parses an address, which some proxies write with its port.
fn parse_forwarded_entry(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    text.parse()
        .or_else(|_| text.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve_address(peer_address: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let proxies = "10.0.0.1, 10.0.0.2".parse().unwrap();
        resolve_forwarded_address(peer_address.parse().unwrap(), &headers, &proxies).to_string()
    }

    #[test]
    fn ignores_the_header_of_an_untrusted_peer() {
        assert_eq!(resolve_address("192.0.2.7", "192.0.2.8"), "192.0.2.7");
    }

    #[test]
    fn takes_the_last_entry_that_is_not_a_trusted_proxy() {
        let address = resolve_address("10.0.0.1", "192.0.2.9, 192.0.2.8:4711, 10.0.0.2");
        assert_eq!(address, "192.0.2.8");
    }

    #[test]
    fn stops_at_an_entry_that_is_not_an_address() {
        assert_eq!(
            resolve_address("10.0.0.1", "192.0.2.9, unknown"),
            "10.0.0.1"
        );
    }

    #[test]
    fn groups_ipv6_addresses_by_their_64_bit_prefix() {
        let address = ClientAddress("2001:db8:1:2:3:4:5:6".parse().unwrap());
        assert_eq!(address.network().to_string(), "2001:db8:1:2::");
    }
}
