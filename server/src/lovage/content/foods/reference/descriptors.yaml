# Words that name no ingredient. Any other word outside a catalog phrase is "unread", and an item
# with an unread word is never rated low. Plurals are added on loading.
grammar: >-
  a an and any but for free from in no non nor not of on or plus some the to w with without
quantities: >-
  bowl cup g glass half handful kg large medium ml one oz piece portion slice small tbsp three tsp two
preparation: >-
  baked boiled chopped cooked fresh fried grilled plain poached raw roast roasted sliced steamed
