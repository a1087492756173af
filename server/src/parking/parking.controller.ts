import { defineRoute } from '../http/route.js';
import { bookingRoutes } from './bookings.controller.js';
import { getCatalogue, quoteParking } from './catalogue.service.js';
import {
  exitSuggestionQuerySchema,
  exitSuggestionSchema,
  parkingCatalogueSchema,
  quoteRequestSchema,
  quoteSchema,
} from './parking.dto.js';
import { suggestExit } from './return-flights.service.js';

export const parkingRoutes = [
  defineRoute({
    operationId: 'getParkingCatalogue',
    method: 'get',
    path: '/parking/products',
    summary: 'List the parking products, grooming packages and booking limits',
    tag: 'Parking',
    response: parkingCatalogueSchema,
    cacheControl: 'public, max-age=0, s-maxage=30',
    handle: ({ context }) => getCatalogue(context),
  }),
  defineRoute({
    operationId: 'quoteParking',
    method: 'post',
    path: '/parking/quotes',
    summary: 'Validate and price a stay',
    tag: 'Parking',
    body: quoteRequestSchema,
    response: quoteSchema,
    handle: ({ context, body }) => quoteParking(context, body),
  }),
  defineRoute({
    operationId: 'suggestParkingExit',
    method: 'get',
    path: '/parking/exit-suggestion',
    summary: 'Suggest an exit time for a return flight',
    tag: 'Parking',
    query: exitSuggestionQuerySchema,
    response: exitSuggestionSchema,
    handle: async ({ context, query }) => ({
      exitAt: (await suggestExit(context.database, query)).toISOString(),
    }),
  }),
  ...bookingRoutes,
];
