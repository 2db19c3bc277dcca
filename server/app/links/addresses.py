"""The rule for which IP addresses a link may connect to."""

from collections.abc import Callable
from ipaddress import IPv4Address, IPv6Address, ip_network

AddressRule = Callable[[IPv4Address | IPv6Address], bool]

# Excludes IPv4-mapped, IPv4-compatible, NAT64 and site-local addresses.
IPV6_GLOBAL_UNICAST_NETWORK = ip_network("2000::/3")

# `is_global` accepts these in some Python versions.
BLOCKED_NETWORKS = (
    ip_network("168.63.129.16/32"),  # Azure's host agent
    ip_network("192.0.0.0/24"),  # IETF protocol assignments
    ip_network("192.88.99.0/24"),  # 6to4 relays
    ip_network("2001::/23"),  # IETF protocol assignments, including Teredo
    ip_network("2002::/16"),  # 6to4
    ip_network("3fff::/20"),  # Documentation
)


def is_public_address(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv6Address) and address not in IPV6_GLOBAL_UNICAST_NETWORK:
        return False
    if any(address in network for network in BLOCKED_NETWORKS):
        return False
    return address.is_global and not address.is_multicast
