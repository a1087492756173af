import type { OutletArtwork } from '../../../api/generated';
import type { IconName } from '../../../components';

/** The outlet's own icon, then two more goods for its shopfront. */
export type ArtworkIcons = readonly [IconName, IconName, IconName];

export const ARTWORK_ICONS: Record<OutletArtwork, ArtworkIcons> = {
  bakery: ['bread-slice-outline', 'food-croissant', 'baguette'],
  bar: ['glass-mug-variant', 'beer', 'glass-cocktail'],
  beauty: ['lipstick', 'lotion', 'spray'],
  books: ['book-open-page-variant-outline', 'bookshelf', 'newspaper-variant'],
  burger: ['hamburger', 'french-fries', 'cup'],
  chocolate: ['candy-outline', 'cookie', 'gift'],
  clothing: ['tshirt-crew-outline', 'hanger', 'hat-fedora'],
  coffee: ['coffee-outline', 'coffee-maker', 'muffin'],
  convenience: ['basket-outline', 'bottle-soda-classic', 'food-apple'],
  electronics: ['headphones', 'cellphone', 'power-plug'],
  flowers: ['flower-tulip-outline', 'flower', 'balloon'],
  gifts: ['gift-outline', 'leaf', 'image-frame'],
  honey: ['beehive-outline', 'bee', 'flower'],
  ice_cream: ['ice-cream', 'ice-pop', 'cupcake'],
  jewellery: ['diamond-stone', 'ring', 'watch'],
  juice: ['cup-outline', 'fruit-citrus', 'fruit-watermelon'],
  luggage: ['bag-suitcase-outline', 'bag-personal', 'briefcase'],
  noodles: ['noodles', 'pot-steam', 'food-takeout-box'],
  pharmacy: ['pill', 'bottle-tonic-plus', 'bandage'],
  pizza: ['pizza', 'chili-mild', 'fire'],
  salad: ['bowl-mix-outline', 'carrot', 'sprout'],
  seafood: ['fish', 'silverware-fork-knife', 'sail-boat'],
  sushi: ['rice', 'fish', 'tea'],
  toys: ['teddy-bear', 'toy-brick', 'puzzle'],
  wine: ['bottle-wine-outline', 'glass-wine', 'liquor'],
};
