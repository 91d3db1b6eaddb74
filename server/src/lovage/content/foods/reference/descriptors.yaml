# Words that name no ingredient. Any other word outside a catalog phrase is "unread", and an item
# with an unread word is never rated low. Words that can hide onion or garlic, such as "sauce",
# "seasoned" and "stuffed", are left out on purpose. Plurals are added on loading.
grammar: >-
  a about add after again ago al all alla along also always an and another any are as ask at ate au
  aux available be been before between both but by can cant comes con could de del di did didnt do
  dont drank e each eat eaten eating either el en et even every except few for free from get got had
  has have having her here his hold how i if im in include included including inside instead into is
  it its ive just la le like lot made make many may me minus more most much my n no non nor not now
  of off on only onto option optional or other our out outside over own per please plus request same
  sans so some than that thats the their them then there these they theyll this those through to
  together too try under until up upon us very w was we were weve what when which while who will
  with without wont y you youll your youre
quantities: >-
  bag bar basket big bit bite block bottle bottled bowl box bucket bunch c cal calorie carb carbs
  carton chunk cl count couple ct cube cup dash dollop double dozen drizzle drop eight extra family
  filet fillet five fl four full g gallon giant glass gm gr gram grande half halve handful head
  heaped helping inch jar jr jug jumbo junior kcal kg kid l large lb leaf lg liter litre little med
  medium mg mini ml mouthful mug nine one order ounce oz pack packet pair party pc piece pinch pint
  plate platter portion pot pouch pound punnet quart quarter reg regular round sachet scoop segment
  serve serving seven shot side single sip six size sized slice sm small splash spoon spoonful sprig
  sprinkle square stack stalk stick strip tablespoon tall tbs tbsp teaspoon ten third three tin tiny
  tray triple tsp tub twelve two venti wedge whole x
preparation: >-
  added aged air applewood baked beaten blanched blend blended boiled bone boneless brewed broiled
  browned canned caramelised caramelized carved char charbroiled charcoal chargrilled charred
  cherrywood chilled chopped clay coated cold cooked cooking covered cracked crumbled crushed cubed
  cured cut diced dipped draft drained draught dried drizzled dry dusted filtered finely finished
  fire flaked flame folded fresh freshly fried frozen garnish garnished grated griddle griddled
  grill grilled ground halved hand handmade hard hardboiled hickory homemade homestyle hot housemade
  iced infused instant julienned kettle layer layered leftover lightly mashed melted mesquite
  microwave microwaved minced mix mixed oak oven pan peeled pitted plain poached powder prepared
  pressed pure puree pureed rare raw reheated rinsed ripe roast roasted rolled salted scrambled
  seared served shallow shaved shelled shoestring shredded skin skinless sliced slow smashed smoked
  soaked soft sprinkled squeezed steamed sunny sweetened thick thin thinly tinned toasted top topped
  tossed unsalted unsweetened warm warmed whipped wood wrapped zest
cuts: >-
  back belly breast chop cutlet flake floret joint kernel leg loin medallion rack rump shank shell
  shoulder spear tail tenderloin tip
qualities: >-
  atlantic authentic baby best beverage black blue bright brown chunky classic clear cool crisp
  crispy crunch crunchy dark delicious deluxe diet easy famous fat favorite favourite fed fine firm
  flavor flavorful flavour fluffy gold golden good gourmet grass great green healthy hearty home
  house juicy keto king lean light lite local low mild natural naturally new nice old organic
  original pacific perfect perfection perfectly pink premium purple quality quick range real red
  reduced refreshing rich seedless semi signature simple simply skim skimmed skinny smooth still
  strong style super sweet tasty tender traditional treat vegan vegetarian weak well white
  wholegrain wholemeal wild yellow young yummy zero
occasions: >-
  afternoon am bed breakfast brunch day dinner drink evening hour last late lunch meal menu minute
  morning night pm restaurant snack supper today tonight work yesterday
classes: >-
  alcohol caffeine dairy fatty fizzy fodmap gluten lactose
