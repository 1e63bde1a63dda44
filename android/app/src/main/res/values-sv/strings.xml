<resources>
    <string name="widget_name">Badtemperatur</string>
    <string name="widget_description">Badtemperaturen vid din hemmabadplats.</string>
    <string name="widget_open_app">Öppna Isvak för att komma igång</string>
    <string name="health_rationale_title">Isvak och dina hälsodata</string>
    <string name="health_rationale_text">Om du slår på hälsosynkning sparar Isvak varje dopp som simning i öppet vatten, med starttid och längd. När du redigerar eller raderar ett dopp ändras eller tas passet bort.\n\nIsvak läser ingenting från Health Connect och skickar ingenting därifrån till någon.\n\nDu kan stänga av synkningen i Isvaks inställningar eller återkalla behörigheten i Health Connect. Sparade pass ligger då kvar tills du raderar dem där.</string>
</resources>
