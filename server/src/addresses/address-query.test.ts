import { describe, expect, it } from 'vitest';
import { parseAddressQuery } from './address-query.js';
import { formatHouseNumber } from './house-number.js';

describe('parseAddressQuery', () => {
  it.each([
    ['118 Ponsonby Rd.', '118', 'ponsonby rd'],
    ['45 Tāmaki Drive', '45', 'tamaki drive'],
    ['26a Kauri Road', '26A', 'kauri road'],
    ['26 a Kauri Road', '26A', 'kauri road'],
    ['26kauri road', '26', 'kauri road'],
    ['2 / 26 Kauri Road', '2/26', 'kauri road'],
    ['2 26 Kauri Road', '2/26', 'kauri road'],
    ['G01/4 Kauri Road', 'G01/4', 'kauri road'],
    ['Flat 2, 26 Kauri Road', '2/26', 'kauri road'],
    ['Unit B 26 Kauri Road', 'B/26', 'kauri road'],
    ['26 Kauri Road, Apt 3c', '3C/26', 'kauri road'],
    ['Level 3, 26 Kauri Road', '26', 'kauri road'],
    ['Harbour Apartments, 26 Kauri Road', '26', 'kauri road'],
    ['126 – 160 Kauri Road', '126-160', 'kauri road'],
    ['Kauri Road 26', '26', 'kauri road'],
    ['12 7th Avenue', '12', '7th avenue'],
    ['12 Flat Bush Road', '12', 'flat bush road'],
    ["5 O'Connell St", '5', 'oconnell st'],
    ['5 O Connell St', '5', 'oconnell st'],
    ['20 Green Lane West', '20', 'greenlane west'],
    ['500 SH16', '500', 'state highway 16'],
    ['State Highway 16, Kumeū', null, 'state highway 16 kumeu'],
    ['26 Kauri Road, RD 2, Drury 2578', '26', 'kauri road drury'],
    ['26 Kauri Road, Auckland 1010, New Zealand', '26', 'kauri road auckland'],
    ['Ponsonby 1011', null, 'ponsonby'],
  ])('reads %s', (query, expectedNumber, expectedWords) => {
    const { houseNumber, words } = parseAddressQuery(query);

    expect(houseNumber && formatHouseNumber(houseNumber)).toBe(expectedNumber);
    expect(words.join(' ')).toBe(expectedWords);
  });
});
