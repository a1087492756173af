import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';

import { api, useSearchAddressesQuery, type AddressMatch } from '../../../api/generated';
import { EMPTY_START_POINT, type StartPoint } from '../../../domain/journey';
import { foldText } from '../../../lib';
import type { AppThunk } from '../../../store/types';

const DEBOUNCE_MS = 200;
const MIN_QUERY_LENGTH = 3;

export function convertMatchToStartPoint(match: AddressMatch): StartPoint {
  const { lat, lng, label, matchPrecision } = match;
  return { startLat: lat, startLng: lng, startLabel: label, startPrecision: matchPrecision };
}

/** A start point without coordinates. Its travel minutes must come from the user. */
export function createUnlocatedStartPoint(query: string): StartPoint {
  return { ...EMPTY_START_POINT, startLabel: query.trim() };
}

export type AddressSearchStatus = 'idle' | 'loading' | 'failed' | 'done';

export function useAddressSearch(query: string) {
  const trimmedQuery = query.trim();
  const [debouncedQuery, setDebouncedQuery] = useState(trimmedQuery);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedQuery(trimmedQuery), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [trimmedQuery]);

  const { data, isError, isFetching } = useSearchAddressesQuery(
    debouncedQuery.length < MIN_QUERY_LENGTH
      ? skipToken
      : { addressSearchRequest: { query: debouncedQuery } },
    { refetchOnReconnect: true },
  );

  function getStatus(): AddressSearchStatus {
    if (trimmedQuery.length < MIN_QUERY_LENGTH) return 'idle';
    if (isFetching || debouncedQuery !== trimmedQuery) return 'loading';
    return isError ? 'failed' : 'done';
  }

  // The previous query's matches stay on screen while the next ones load.
  const status = getStatus();
  const matches = status === 'idle' || isError ? [] : (data?.addresses ?? []);
  return { status, matches };
}

/** Returns whether `label` has every word of `query` that is too long to be an abbreviation. */
function containsTypedWords(label: string, query: string): boolean {
  const typedWords = foldText(query).match(/[a-z]{4,}/g) ?? [];
  return typedWords.every(word => foldText(label).includes(word));
}

/**
 * Resolves typed text that the user did not pick from the suggestions. The search is fuzzy and one
 * street name exists in many towns, so only a sole match with the typed words is accepted unseen.
 */
export function resolveTypedAddress(
  query: string,
): AppThunk<Promise<StartPoint | 'startAmbiguous' | 'startNotFound'>> {
  return async dispatch => {
    const { data, isError } = await dispatch(
      api.endpoints.searchAddresses.initiate(
        { addressSearchRequest: { query: query.trim() } },
        { subscribe: false },
      ),
    );
    if (isError || !data) return createUnlocatedStartPoint(query);

    const [match, ...otherMatches] = data.addresses;
    if (!match) return 'startNotFound';
    const isCertain = otherMatches.length === 0 && containsTypedWords(match.label, query);
    return isCertain ? convertMatchToStartPoint(match) : 'startAmbiguous';
  };
}
