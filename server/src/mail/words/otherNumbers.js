import {terms} from './terms.js';

export const OFFER = terms(`
  promo*, coupon*, voucher*, discount*, gift*, offer, offers, sale, deal, deals, redeem*
  referral*, %, checkout, basket, cart, free shipping, free delivery, savings, reward*, cashback
  bonus*, loyalty, refer, *gutschein*, *rabat*, aktions*, geschenk*, angebot*, vorteil*, spare
  sparen, sparst, warenkorb, kasse, empfehlung*, réduction*, remise, cadeau*, offre, offert*
  soldes, panier, parrain*, avantage, descuento*, cupón, regalo, oferta*, rebaja*, carrito, canje*
  desconto*, cupom, sconto, buono, korting*, zniżk*, kupon*, slev*, alennus*, indirim*, diskon
  giảm giá, промо*, скидк*, знижк*, купон*, 优惠, 優惠, 折扣, 兑换, 兌換, クーポン, 割引, キャンペーン, 쿠폰, 할인, ส่วนลด
  خصم, تخفیف, קופון, छूट
`);

export const PURCHASE = terms(`
  order, orders, invoice, receipt, booking, booked, reservation, ticket*, tracking, parcel
  shipment, flight, appointment, purchase, *bestell*, auftrag*, rechnung*, buchung*, reservier*
  sendung*, paket*, termin, commande, facture, reçu, billet, suivi, colis, pedido, factura, fatura
  recibo, reserva, localizador, seguimiento, envío, rastre*, encomenda, ordine, fattura
  prenotazione, spedizione, factuur*, boeking*, zamówieni*, faktur*, rezerwac*, objednávk*
  sipariş*, rezervasyon, pesanan, đơn hàng, заказ*, замовлен*, бронир*, 订单, 訂單, 运单, 预订, 注文, 予約, 伝票
  주문, 예약, 운송장, คำสั่งซื้อ, الطلب, הזמנה, ऑर्डर
`);

/** Other things that are known by a number or a code. */
export const NUMBERED = terms(`
  reference, ref, case, customer, user name, phishing, client, member, membership, employee, student
  item, product, sku, model, serial, version, build, release, issue, policy, contract, error, fault
  status, exit, response, source, zip, post, postal, area, country, dial*, sort, swift, branch
  routing, tax, vat, bar, qr, colour, color, bank, banque, guichet, banco, sucursal, store, vendor
  supplier, billing, tariff, commodity, airport, parking, dress, course, class, meeting, event
  project, job, office, hotel, rate, fare, campaign, room, suite, box, ext, extension, phone, tel
  telephone, fax, kunden*, benutzername, mitglied*, artikel*, produkt*, vertrag*, vorgang*
  referenz*, fehler*, plz, postleit*, postfach, bankleit*, steuer*, quell*, zimmer, hrb, durchwahl
  telefon*, hotline, dossier, identifiant, article, produit, contrat, erreur, chambre, poste
  cliente, nombre de usuario, socio, producto, artículo, contrato, expediente, referencia, folio
  caso, fiscal*, barras, produto, erro, cep, protocolo, prodotto, errore, cap, klant*, fout*
  pocztowy, błędu, klienta, posta, hata, müşteri, pos, ошибки, товара, клиента, индекс, договор*
  тел, телефон*, 错误, 錯誤, 邮政编, 邮编, 商品, 会员, 电话, 号, 號, エラー, 会員, 郵便, 電話, 오류, 우편, 상품, 회원
`);

export const NUMBER = terms(`
  number, no, nr, num, n°, n, id, *nummer, numéro, número, numer, nomor, numarası, номер*, 番号, 编号
  번호, رقم
`);

/** Words that make the number after them something else. */
export const LEAD_IN = terms(`
  ending, ending in, ending with, ends in, ends with, last four digits, last 4 digits, call, call us
  call us on, call us at, dial, text, since, copyright, ©, (c), total, amount, balance, price, year
  such as, like, for example, 〒, endziffer*, endend auf, endet auf, endung, seit, betrag, summe
  jahr, zum beispiel, terminant par, finissant par, appelez le, depuis, montant, par exemple
  terminada en, terminado en, termina en, acabada en, acabado en, llama al, desde, importe
  por ejemplo, final, 尾号, 尾號, 末尾, 下4桁, 끝자리, januar*, februar*, march, märz, april, may, mai, june
  juni, july, juli, august, septemb*, octob*, oktober, novemb*, decemb*, dezember, jan, feb, mar
  apr, jun, jul, aug, sep, sept, oct, nov, dec, janvier, février, mars, avril, juin, juillet, août
`);

/** These have a number, but "account code" may well be the one wanted. */
export const HOLDING = terms(
  'account, card, *konto, kontos, karte, compte, carte, cuenta, tarjeta, conta',
);

export const CALL = terms(`
  call, ring, dial, forward, ruf, rufen, anrufen, appel*, llam*, ligue, chiama*, bel, zadzwoń
  *звоните, 拨打, 致电
`);

export const CURRENCY = terms(`
  $, €, £, ¥, ₹, ₽, ₩, ₺, ₫, usd, eur, gbp, chf, jpy, cny, inr, cad, aud, mxn, clp, cop, ars, brl
  pln, czk, sek, nok, dkk, huf, kr, zł, kč, rs, rp, tl
`);

export const UNIT = terms(`
  %, euro, euros, dollars, pounds, pesos, reais, yen, руб*, грн, points, punkte*, puntos, pontos
  punti, балл*, credits, coins, miles, meilen, km, kg, mb, gb, kwh, px, steps, seconds, sekunden
  secondes, segundos, minutes, minuten, minutos, hours, days, times, users, members, people
  customers, followers, views, items, lines, words, files, года, году, 元, 円, 年, 积分, ポイント, 원, 년
`);

export const STREET = terms(`
  street, st, avenue, ave, road, rd, boulevard, blvd, parkway, pkwy, lane, highway, plaza, cedex
`);
