"""The rule is a pure function: these tests open no connection."""

from ipaddress import ip_address

import pytest

from app.links.addresses import is_public_address


@pytest.mark.parametrize("address", ["93.184.216.34", "172.32.0.1", "2606:2800:220:1::1"])
def test_accepts_public_address(address):
    assert is_public_address(ip_address(address))


@pytest.mark.parametrize(
    "address",
    [
        *("0.0.0.0", "127.0.0.1", "10.0.0.1", "172.16.0.1", "192.168.1.1", "100.64.0.1"),
        *("169.254.0.1", "192.0.0.9", "192.88.99.1", "198.18.0.1", "203.0.113.1"),
        *("224.0.0.1", "240.0.0.1", "255.255.255.255"),
        *("::", "::1", "fe80::1", "fc00::1", "fec0::1", "ff0e::1", "2001:db8::1", "3fff::1"),
        *("::ffff:10.0.0.1", "::ffff:100.64.0.1", "::10.0.0.1", "64:ff9b::a00:1"),
        *("2002:a00:1::1", "2001::1"),
    ],
)
def test_rejects_non_public_address(address):
    assert not is_public_address(ip_address(address))
