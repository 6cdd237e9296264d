import { cardApi, cardPurchasesApi, exchangeApi } from '@florin/contract';
import { tokenise } from '#partners/card-payments/sandbox-card-payments';
import { buyWithCard } from '#service/card-purchases/card-purchases.service';
import { readCard, relinkCard, requestCard, setCardStatus } from '#service/cards/cards.service';
import { spendWithCard } from '#service/cards/spending.service';
import { exchange, offerQuote } from '#service/exchange/exchange.service';
import { route } from './http/route';

export const tradeRoutes = [
  route(exchangeApi.quote, ({ context, caller, body }) =>
    offerQuote(context, caller.id, 'exchange', body),
  ),
  route(exchangeApi.exchange, ({ context, operation, body }) =>
    exchange(context, operation, body.quoteId),
  ),

  route(cardPurchasesApi.tokenise, ({ body }) => tokenise(body)),
  route(cardPurchasesApi.quote, ({ context, caller, body }) =>
    offerQuote(context, caller.id, 'card_purchase', body),
  ),
  route(cardPurchasesApi.buy, ({ context, operation, body }) =>
    buyWithCard(context, operation, body),
  ),

  route(cardApi.read, ({ context, caller }) => readCard(context, caller.id)),
  route(cardApi.request, ({ context, caller, body }) =>
    requestCard(context, caller.id, body.walletId),
  ),
  route(cardApi.freeze, ({ context, caller }) => setCardStatus(context, caller.id, 'frozen')),
  route(cardApi.unfreeze, ({ context, caller }) => setCardStatus(context, caller.id, 'active')),
  route(cardApi.relink, ({ context, caller, body }) =>
    relinkCard(context, caller.id, body.walletId),
  ),
  route(cardApi.spend, ({ context, operation, body }) => spendWithCard(context, operation, body)),
];
